import {finish} from '../slices';
import {findElements, parseHtml, type Element, type HtmlNode} from './html';
import {isSafeAttribute} from './svgValues';

const SVG_TAGS = [
  'svg',
  'g',
  'defs',
  'clipPath',
  'mask',
  'linearGradient',
  'radialGradient',
  'stop',
  'rect',
  'circle',
  'ellipse',
  'line',
  'polyline',
  'polygon',
  'path',
  'text',
  'tspan',
] as const;

export interface SvgShape {
  tag: (typeof SVG_TAGS)[number];
  /** By their names in camel case. */
  attributes: Record<string, string>;
  children: (SvgShape | string)[];
}

export interface SvgDrawing {
  width: number;
  height: number;
  root: SvgShape;
}

/** Without these a picture would mislead, so its alt text shows instead. */
const UNSUPPORTED_TAGS = ['use', 'style', 'pattern', 'foreignObject'];
const MAX_LENGTH = 100_000;
/** Each becomes a native view. */
const MAX_SHAPES = 500;

const camelCase = (name: string) =>
  name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());

/** Android can't read a space between an arc's flag and a comma. */
const tidied = (value: string) =>
  value.replace(/\s+/g, ' ').replaceAll(' ,', ',').trim();

function attributesOf({attributes}: Element, mayRefer: boolean) {
  const styles = (attributes.style ?? '')
    .split(';')
    .map(rule => rule.split(':'));
  return Object.fromEntries(
    [...Object.entries(attributes), ...styles]
      .map(([name = '', value = '']) => [name.trim(), tidied(value)] as const)
      .filter(
        ([name, value]) =>
          isSafeAttribute(name, value) &&
          (mayRefer || !value.startsWith('url')),
      )
      .map(([name, value]) => [camelCase(name), value]),
  );
}

function shapesOf(nodes: HtmlNode[], parents: string[]): SvgShape['children'] {
  // A clip or mask that referred to itself would be drawn without end.
  const isStencil = (tag: string) => tag === 'clipPath' || tag === 'mask';
  return nodes.flatMap<SvgShape | string>(node => {
    if (typeof node === 'string') {
      return /^(text|tspan)$/.test(parents.at(-1) ?? '') && node.trim()
        ? node
        : [];
    }
    const name = node.tag === 'a' ? 'g' : node.tag;
    const tag = SVG_TAGS.find(known => known === name);
    const path = [...parents, name];
    return tag
      ? {
          tag,
          attributes: attributesOf(node, !path.some(isStencil)),
          children: shapesOf(node.children, path),
        }
      : [];
  });
}

const countShapes = (shape: SvgShape | string): number =>
  typeof shape === 'string'
    ? 0
    : shape.children.reduce((sum, child) => sum + countShapes(child), 1);

/** The plain shapes and text of an SVG, such as a badge. Its images, links and scripts are left out. */
export function readSvg(text: string): SvgDrawing | undefined {
  const nodes =
    (text.length <= MAX_LENGTH && finish(parseHtml(text, {xmlMode: true}))) ||
    [];
  const [root] = shapesOf(nodes, []);
  if (
    typeof root !== 'object' ||
    root.tag !== 'svg' ||
    root.children.length === 0 ||
    countShapes(root) > MAX_SHAPES ||
    findElements(nodes, ...UNSUPPORTED_TAGS).length > 0
  ) {
    return undefined;
  }
  const {attributes} = root;
  const box = attributes.viewBox?.split(/[ ,]+/).map(Number) ?? [];
  const sizeOf = (length = '%', otherwise = 0) =>
    length.endsWith('%') ? otherwise : parseFloat(length);
  const width = sizeOf(attributes.width, box[2]);
  const height = sizeOf(attributes.height, box[3]);
  attributes.viewBox ??= `0 0 ${width} ${height}`;
  return width > 0 && height > 0 ? {width, height, root} : undefined;
}

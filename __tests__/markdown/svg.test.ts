import {BADGE_SVG} from '../../dev/github/media/pictures';
import {readSvg} from '../../src/domain/markdown/svg';

const read = (inside, attributes = 'width="40" height="20"') =>
  readSvg(`<?xml version="1.0"?>\n<svg ${attributes}>${inside}</svg>`);
const attributesOf = shape => read(shape).root.children[0].attributes;

test('a badge keeps its size, shapes and words', () => {
  const {width, height, root} = readSvg(BADGE_SVG);
  expect([width, height, root.attributes.viewBox]).toEqual([
    88,
    20,
    '0 0 88 20',
  ]);
  expect(root.children.map(({tag}) => tag)).toEqual([
    'linearGradient',
    'clipPath',
    'g',
    'g',
  ]);
  expect(root.children[3].children.flatMap(text => text.children)).toEqual([
    'build',
    'passing',
  ]);
});

test('a size may come from the view box, and a colour from a style', () => {
  expect(
    read(
      '<rect style="fill: #4c1; stroke-width:2"/>',
      'width="100%" viewBox="0,0, 60 30"',
    ),
  ).toMatchObject({
    width: 60,
    height: 30,
    root: {children: [{attributes: {fill: '#4c1', strokeWidth: '2'}}]},
  });
});

test('nothing that names an address is kept', () => {
  const drawing = read(`
    <image href="https://tracker.test/a.png"/>
    <filter><feImage href="https://tracker.test/b.png"/></filter>
    <script>fetch('https://tracker.test')</script>
    <a href="https://tracker.test"><text onload="tracker()">R&amp;D</text></a>
    <rect fill="url(https://tracker.test/c.svg#d)" style="mask:url(//tracker.test)"/>`);
  expect(JSON.stringify(drawing)).not.toContain('tracker');
  expect(drawing.root.children[0].children[0].children).toEqual(['R&D']);
});

test.each([
  'M0 0h37v20H0z',
  'M1.5.5l-2e1,3 4 5 Z m1 1',
  'M8 0a8 8 0 100 16A8 8 0 008 0z',
])('the path %s is drawn', d => {
  expect(attributesOf(`<path d="${d}"/>`)).toEqual({d});
});

test.each([
  '<path d="M0 0L5"/>',
  '<path d="M0 0L55"/>',
  '<path d="L0 0"/>',
  '<path d="M0 0X1 1"/>',
  '<path d="M0 0L1e99 0"/>',
  `<path d="M0 0H${'9'.repeat(40)}"/>`,
  '<polygon points="1 2 3"/>',
  '<polygon points="1-2 3 4"/>',
  '<text textLength="-5">passing</text>',
  '<rect width="auto" transform="scale("/>',
])('%s, which a device could not parse, loses those values', shape => {
  expect(attributesOf(shape)).toEqual({});
});

test('no space is left before a comma', () => {
  expect(attributesOf('<path d="M0 0a8 8 0 1 , 0 0 16"/>')).toEqual({
    d: 'M0 0a8 8 0 1, 0 0 16',
  });
});

test('a clip cannot refer to itself', () => {
  const [clip] = read('<clipPath id="a"><rect clip-path="url(#a)"/></clipPath>')
    .root.children;
  expect(clip.children[0].attributes).toEqual({});
});

test('what cannot be drawn truly, or is too large, is not drawn at all', () => {
  expect(
    [
      readSvg('<html><svg width="1" height="1"><rect/></svg></html>'),
      readSvg('Not found'),
      read('<rect/>', ''),
      read('<image href="data:image/png;base64,AAAA"/>'),
      read('<g id="a"><use href="#a"/></g>'),
      read('<style>rect{fill:red}</style><rect/>'),
      read('<rect/>'.repeat(501)),
    ].filter(Boolean),
  ).toEqual([]);
});

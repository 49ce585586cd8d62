import {createElement, type ElementType, type ReactNode} from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Line,
  LinearGradient,
  Mask,
  Path,
  Polygon,
  Polyline,
  RadialGradient,
  Rect,
  Stop,
  Svg,
  Text,
  TSpan,
} from 'react-native-svg';
import type {SvgDrawing, SvgShape} from '../../domain/markdown/svg';

const ELEMENTS: Record<SvgShape['tag'], ElementType> = {
  svg: Svg,
  g: G,
  defs: Defs,
  clipPath: ClipPath,
  mask: Mask,
  linearGradient: LinearGradient,
  radialGradient: RadialGradient,
  stop: Stop,
  rect: Rect,
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  polyline: Polyline,
  polygon: Polygon,
  path: Path,
  text: Text,
  tspan: TSpan,
};

const draw = (shape: SvgShape | string, key: number): ReactNode =>
  typeof shape === 'string'
    ? shape
    : createElement(
        ELEMENTS[shape.tag],
        {...shape.attributes, key},
        ...shape.children.map(draw),
      );

/** Fills its parent. */
export function SvgView({drawing: {root}}: {drawing: SvgDrawing}) {
  return (
    <Svg {...root.attributes} width="100%" height="100%">
      {root.children.map(draw)}
    </Svg>
  );
}

import type {Project} from '../../../../domain/project';
import {arrangementKey} from '../../../../domain/projectView/arrangement';
import {
  fieldLabel,
  projectFieldOf,
} from '../../../../domain/projectView/shownFields';
import type {ShownField} from '../../../../domain/projectView/viewConfig';

export interface Column {
  key: string;
  label: string;
  field: ShownField;
  /** From the end of the title column. */
  left: number;
  width: number;
}

export interface TableGeometry {
  titleWidth: number;
  columns: Column[];
  /** What the title leaves of the window. */
  room: number;
  totalWidth: number;
}

const TITLE_WIDTH = {share: 0.5, max: 360};
const USUAL_WIDTH = 132;
const LONG_WIDTH = 208;

/** By a field's type, or a built-in field's name. */
const WIDTHS: Record<string, number> = {
  number: 88,
  date: 112,
  single_select: 116,
  iteration: 116,
  multi_select: LONG_WIDTH,
  text: LONG_WIDTH,
  label: LONG_WIDTH,
  parent: LONG_WIDTH,
};

/** About what a header needs for its letters, padding and arrow. */
const labelWidth = (label: string) =>
  Math.min(LONG_WIDTH, label.length * 7 + 52);

function widthOf(field: ShownField, projects: readonly Project[]): number {
  const {type = field.by} =
    projects.map(it => projectFieldOf(field, it)).find(Boolean) ?? {};
  return Math.max(WIDTHS[type] ?? USUAL_WIDTH, labelWidth(fieldLabel(field)));
}

/** Columns grow with the text size, and the title takes any room that they leave. */
export function tableGeometryOf(
  fields: readonly ShownField[],
  projects: readonly Project[],
  windowWidth: number,
  textScale: number,
): TableGeometry {
  let end = 0;
  const columns = fields.map(field => {
    const width = Math.round(widthOf(field, projects) * textScale);
    end += width;
    return {
      key: arrangementKey(field),
      label: fieldLabel(field),
      field,
      left: end - width,
      width,
    };
  });
  const titleWidth = Math.max(
    windowWidth - end,
    Math.round(
      Math.min(windowWidth * TITLE_WIDTH.share, TITLE_WIDTH.max * textScale),
    ),
  );
  return {
    titleWidth,
    columns,
    room: windowWidth - titleWidth,
    totalWidth: titleWidth + end,
  };
}

/** How far beyond the window's edges cells are mounted. */
const OVERSCAN = 200;

/** The columns in or near view at a scroll offset. */
export function columnsAt(
  {columns, room}: TableGeometry,
  offset: number,
): Column[] {
  const {left: lastLeft = 0, width: lastWidth = 0} = columns.at(-1) ?? {};
  // Fewer columns may leave the offset beyond the end until the next scroll event.
  const start = Math.min(offset, lastLeft + lastWidth - room);
  return columns.filter(
    ({left, width}) =>
      left + width > start - OVERSCAN && left < start + room + OVERSCAN,
  );
}

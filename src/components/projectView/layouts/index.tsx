import type {Layout} from '../../../domain/projectView/viewConfig';
import {BoardLayout} from './board/BoardLayout';
import {BoardSkeleton} from './board/BoardSkeleton';
import {ListLayout} from './list/ListLayout';
import {RoadmapControls} from './roadmap/RoadmapControls';
import {RoadmapLayout} from './roadmap/RoadmapLayout';
import {TableLayout} from './table/TableLayout';
import type {LayoutParts} from './types';

export const LAYOUT_PARTS: Record<Layout, LayoutParts> = {
  list: {icon: 'list', Items: ListLayout},
  board: {
    icon: 'square-kanban',
    Items: BoardLayout,
    skeleton: <BoardSkeleton />,
    drawsQuickAdd: true,
  },
  table: {icon: 'table', Items: TableLayout},
  roadmap: {
    icon: 'chart-gantt',
    Items: RoadmapLayout,
    Controls: RoadmapControls,
  },
};

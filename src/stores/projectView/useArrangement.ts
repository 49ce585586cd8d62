import {useMemo} from 'react';
import type {GitHubView, Project} from '../../domain/project';
import {
  arrangementOf,
  asNamedNow,
  resolveGrouping,
  resolveSwimlanes,
  type GitHubArrangement,
} from '../../domain/projectView/arrangement';
import {
  DEFAULT_LAYOUTS,
  type Grouping,
  type Layout,
  type ShownField,
  type Sort,
  type ViewScope,
  type WindowSize,
} from '../../domain/projectView/viewConfig';
import {useDisplay} from '../preferences/displayStore';
import {layoutKey, useLastLayouts} from '../preferences/layoutsStore';
import type {ViewState} from './viewStateStore';

export interface Arrangement {
  githubView?: Pick<GitHubView, 'id' | 'name' | 'filter'> & GitHubArrangement;
  /** The one that this window shows. */
  layout: Layout;
  layoutBySize: Record<WindowSize, Layout>;
  /** `none` makes one list, which has no board. */
  grouping: Grouping;
  /** Only a board draws them. */
  swimlanes?: Grouping;
  sort: Sort;
  /** Undefined while neither the person nor the view has chosen any. */
  shownFields?: ShownField[];
}

const UNSORTED: Sort = [];

/** What the person chose, else what GitHub's view says, else the device's settings. */
export function useArrangement(
  scope: ViewScope,
  state: ViewState,
  projects: readonly Project[],
  size: WindowSize,
): Arrangement {
  const usualGrouping = useDisplay(({display}) => display.grouping);
  const githubView = useMemo(() => {
    const [project] = projects;
    const view = project?.views.find(({id}) => id === state.githubViewId);
    return project && view && {...view, ...arrangementOf(view, project)};
  }, [projects, state.githubViewId]);

  const lastLayout = useLastLayouts(
    ({values}) => values[layoutKey(scope, githubView?.id)],
  );
  const layoutBySize = useMemo(
    () => ({
      ...DEFAULT_LAYOUTS,
      ...githubView?.layout,
      ...lastLayout,
      ...state.layout,
    }),
    [githubView, lastLayout, state.layout],
  );
  const wantsBoard = layoutBySize[size] === 'board';

  // An ungrouped view that was switched to a board needs columns.
  const viewGrouping =
    wantsBoard && githubView?.grouping.by === 'none'
      ? undefined
      : githubView?.grouping;
  const grouping = useMemo(
    () =>
      resolveGrouping([state.grouping, viewGrouping, usualGrouping], projects),
    [state.grouping, viewGrouping, usualGrouping, projects],
  );
  const wantedSwimlanes = state.swimlanes ?? githubView?.swimlanes;
  const swimlanes = useMemo(
    () => resolveSwimlanes(wantedSwimlanes, grouping, projects),
    [wantedSwimlanes, grouping, projects],
  );
  const wantedFields = state.shownFields ?? githubView?.shownFields;
  const shownFields = useMemo(
    () => wantedFields?.flatMap(field => asNamedNow(field, projects) ?? []),
    [wantedFields, projects],
  );
  const wantedSort = state.sort ?? githubView?.sort ?? UNSORTED;
  const sort = useMemo(
    () => wantedSort.map(rule => asNamedNow(rule, projects) ?? rule),
    [wantedSort, projects],
  );
  const layout =
    wantsBoard && grouping.by === 'none' ? 'list' : layoutBySize[size];

  return useMemo(
    () => ({
      githubView,
      layout,
      layoutBySize,
      grouping,
      swimlanes,
      sort,
      shownFields,
    }),
    [githubView, layout, layoutBySize, grouping, swimlanes, sort, shownFields],
  );
}

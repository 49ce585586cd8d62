import type {ReactNode} from 'react';
import type {ViewScope} from '../../domain/projectView/viewConfig';
import {countOf, withCommas} from '../../domain/text';
import {useBulk} from '../../stores/edit/bulkStore';
import {
  useProjectItems,
  type ProjectItems,
} from '../../stores/projectItem/sync/projectItems';
import {useViewItemsFirst} from '../../stores/projectItem/sync/viewItems';
import {useItemView} from '../../stores/projectView/itemView';
import {
  MAX_SELECTED,
  useSelection,
} from '../../stores/projectView/selectionStore';
import {useIsWide} from '../../theme';
import {useBackButton, useIsScreenFocused} from '../common';
import {
  ResourceAge,
  ResourcePlaceholder,
  Screen,
  usePullToRefresh,
  type TopBarProps,
} from '../layout';
import {AddButton} from './actions/AddButton';
import {BulkProgress} from './actions/BulkProgress';
import {MoveSheet} from './actions/MoveSheet';
import {QuickAdd} from './actions/QuickAdd';
import {UnsentDraftsNotice} from './actions/QuickDrafts';
import {SelectionBar} from './actions/SelectionBar';
import {useShowAdded} from './actions/useShowAdded';
import {NoMatches} from './filter/NoMatches';
import {ItemControlsContext} from './itemsContext';
import {ItemsHeader} from './ItemsHeader';
import {LAYOUT_PARTS} from './layouts';
import {PacedLayout} from './layouts/pacing';
import {ProjectNotices} from './ProjectNotices';
import {Toolbar, useIsToolbarOnTop} from './toolbar/Toolbar';
import {useScreenControls} from './useScreenControls';
import {useStepping} from './useStepping';

function extentOf({entries, expectedCount, resource}: ProjectItems): string {
  const total = countOf(expectedCount, 'item');
  if (!resource.data) {
    return '';
  }
  return entries.length < expectedCount
    ? `${withCommas(entries.length)} of ${total}`
    : total;
}

interface ProjectViewProps {
  scope: ViewScope;
  projectIds: readonly string[];
  title: string;
  /** Starts the top bar's second line. */
  caption?: string;
  actions?: ReactNode;
}

/** The frame around the items of one project, or of all followed ones, in any layout. */
export function ProjectView({
  scope,
  projectIds,
  title,
  caption,
  actions,
}: ProjectViewProps) {
  const items = useProjectItems(projectIds);
  const {projects, entries, resource} = items;
  const isWide = useIsWide();
  const view = useItemView(
    scope,
    projects,
    entries,
    isWide ? 'wide' : 'narrow',
  );
  useViewItemsFirst(view, items);
  const modes = useScreenControls(view);
  useStepping(view, modes.reveal);
  const showAdded = useShowAdded(view, modes.reveal);
  const isToolbarOnTop = useIsToolbarOnTop();
  const {controls, addingTo, movingId} = modes;
  const selectedCount = useSelection(
    ({selected}) => selected[controls.scopeKey]?.length,
  );
  const isBulkRunning = useBulk(({progress}) => progress !== undefined);
  const isFocused = useIsScreenFocused();
  const {Items, skeleton, drawsQuickAdd} = LAYOUT_PARTS[view.layout];
  const refreshControl = usePullToRefresh(resource);
  useBackButton(modes.stopSelecting, controls.isSelecting);

  const isFollowed = scope.kind === 'followed';
  const hasNoMatches = view.totalCount > 0 && view.matchCount === 0;
  const quickAdd = addingTo && !hasNoMatches && (
    <QuickAdd
      key={addingTo.key}
      view={view}
      group={addingTo}
      onAdded={showAdded}
      onClose={modes.stopAdding}
    />
  );
  const isBrowsing = !controls.isSelecting && !quickAdd;

  const topBar: TopBarProps = controls.isSelecting
    ? {
        title: `${selectedCount} selected`,
        subtitle: `Up to ${MAX_SELECTED} at a time`,
        closeLabel: 'Stop selecting',
        onClose: modes.stopSelecting,
      }
    : {
        title,
        tabRoot: isFollowed,
        subtitle: (
          <ResourceAge
            resource={
              items.isComplete
                ? resource
                : {...resource, isRefreshing: resource.isLoading}
            }
            prefix={[
              caption,
              !(isFollowed && items.isComplete) && extentOf(items),
            ]
              .filter(Boolean)
              .join(' · ')}
          />
        ),
        actions: (
          <>
            {isToolbarOnTop && resource.data && <Toolbar view={view} />}
            {actions}
          </>
        ),
      };

  function bottomBar() {
    if (isBulkRunning && isFocused) {
      return <BulkProgress />;
    }
    return controls.isSelecting ? (
      <SelectionBar view={view} />
    ) : (
      !drawsQuickAdd && quickAdd
    );
  }

  return (
    <ItemControlsContext value={controls}>
      <Screen {...topBar} bottomBar={bottomBar()}>
        {resource.data ? (
          <>
            {!controls.isSelecting && <ItemsHeader view={view} items={items} />}
            {isBrowsing && <UnsentDraftsNotice groups={view.groups} />}
            <PacedLayout view={view}>
              {hasNoMatches ? (
                <NoMatches view={view} />
              ) : (
                <Items
                  view={view}
                  refreshControl={refreshControl}
                  revealedId={modes.revealedId}
                  isComplete={items.isComplete}
                  quickAdd={quickAdd}
                  quickAddKey={addingTo?.key}
                />
              )}
            </PacedLayout>
            {isBrowsing && <AddButton view={view} />}
          </>
        ) : (
          <>
            <ProjectNotices items={items} />
            <ResourcePlaceholder resource={resource} outline={skeleton} />
          </>
        )}
        {movingId ? (
          <MoveSheet itemId={movingId} view={view} onClose={modes.stopMoving} />
        ) : null}
      </Screen>
    </ItemControlsContext>
  );
}

import {useEffect, useMemo, useState} from 'react';
import {scopeKey as keyOf} from '../../domain/projectView/viewConfig';
import {useProjectDisabledReasonOf} from '../../stores/edit/disabledReasons';
import {useDisplay} from '../../stores/preferences/displayStore';
import type {ItemView} from '../../stores/projectView/itemView';
import {useSelection} from '../../stores/projectView/selectionStore';
import {useViewFields} from '../../stores/projectView/useViewFields';
import {projectsTakingDrafts} from './actions/QuickAdd';
import type {ItemControls} from './itemsContext';

/** The modes of a screen of items, and the controls by which its rows enter them. */
export function useScreenControls(view: ItemView) {
  const {scope, projects, groups, sumFields} = view;
  const scopeKey = keyOf(scope);
  const showsProject = scope.kind === 'followed';
  const isCompact = useDisplay(({display}) => display.density === 'compact');
  const isSelecting = useSelection(
    ({selected}) => selected[scopeKey] !== undefined,
  );
  const leaveSelection = useSelection(state => state.leave);
  const disabledReason = useProjectDisabledReasonOf()(
    projects.find(project => project.viewerCanUpdate) ?? projects[0],
  );
  const [movingId, setMovingId] = useState<string>();
  const [addingKey, setAddingKey] = useState<string>();
  const [revealedId, reveal] = useState<string>();

  useEffect(() => () => leaveSelection(scopeKey), [leaveSelection, scopeKey]);

  const fields = useViewFields(view);
  const alertsOnly = isCompact && !view.shownFields;
  const look = useMemo(
    () => ({...fields, isCompact, alertsOnly, showsProject, projects}),
    [fields, isCompact, alertsOnly, showsProject, projects],
  );
  const controls = useMemo<ItemControls>(
    () => ({
      scopeKey,
      isSelecting,
      disabledReason,
      sumFields,
      look,
      offerMove: ({item}) => setMovingId(item.id),
      canAddTo: group => projectsTakingDrafts(projects, group).length > 0,
      startAdding: ({key}) => setAddingKey(key),
    }),
    [scopeKey, isSelecting, disabledReason, look, projects, sumFields],
  );

  return {
    controls,
    movingId,
    revealedId,
    reveal,
    addingTo: isSelecting
      ? undefined
      : groups.find(({key}) => key === addingKey),
    stopMoving: () => setMovingId(undefined),
    stopAdding: () => setAddingKey(undefined),
    stopSelecting: () => leaveSelection(scopeKey),
  };
}

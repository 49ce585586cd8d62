import {isRecent} from '../../../domain/clock';
import type {ProjectSummary} from '../../../domain/project';
import type {ProjectSync} from '../../../domain/projectItem/syncStrategy';
import {useRecords, type RecordState} from '../../records/recordStore';
import {useHeldState, type ResourceState} from '../../resource';
import {projectSync} from './projectSync';

/** A refresh's interval, and time to go back to the list of projects. */
const CURRENT_FOR_MS = 3 * 60_000;

/** The directory's count trails edits, so a project that is loaded and current is counted instead. */
export function itemCountOf(
  {id, itemCount, updatedAt}: ProjectSummary,
  {data, fetchedAt}: ResourceState<ProjectSync>,
  {orders, items}: RecordState,
): number {
  const isCurrent =
    isRecent(fetchedAt, CURRENT_FOR_MS) ||
    updatedAt <= (data?.checked?.updatedAt ?? '');
  const order = data?.isComplete && isCurrent ? orders.get(id) : undefined;
  return (
    order?.filter(itemId => items.get(itemId)?.archived === false).length ??
    itemCount
  );
}

export function useItemCount(project: ProjectSummary): number {
  const load = useHeldState(projectSync, project.id);
  return useRecords(records => itemCountOf(project, load, records));
}

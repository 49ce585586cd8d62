import {isRecent} from '../../../domain/clock';
import type {ProjectSummary} from '../../../domain/project';
import type {ProjectSync} from '../../../domain/projectItem/syncStrategy';
import {useProjectEntries} from '../../records/entries';
import {useHeldState, type ResourceState} from '../../resource';
import {projectSync} from './projectSync';

/** A refresh's interval, and time to go back to the list of projects. */
const CURRENT_FOR_MS = 3 * 60_000;

/** The directory's count trails edits, so a project that is loaded and current is counted instead. */
export function itemCountOf(
  {itemCount, updatedAt}: ProjectSummary,
  {data, fetchedAt}: ResourceState<ProjectSync>,
  heldCount: number,
): number {
  const isCurrent =
    isRecent(fetchedAt, CURRENT_FOR_MS) ||
    updatedAt <= (data?.checked?.updatedAt ?? '');
  return data?.isComplete && isCurrent ? heldCount : itemCount;
}

export function useItemCount(project: ProjectSummary): number {
  const load = useHeldState(projectSync, project.id);
  return itemCountOf(project, load, useProjectEntries(project.id).length);
}

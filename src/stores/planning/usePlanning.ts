import {useMemo, useState} from 'react';
import type {Day} from '../../domain/calendar';
import {
  measureOf,
  tallyOf,
  usefulMeasure,
  type Measure,
  type Tally,
} from '../../domain/planning/figures';
import {sprintsOf, type Sprint} from '../../domain/planning/sprints';
import type {Entry, Project} from '../../domain/project';
import {iterationFieldOf} from '../../domain/project/fields';
import {useDoneChoices} from '../preferences/doneStatusStore';
import {useWeightChoices} from '../preferences/weightsStore';
import {useArchivedItems} from '../projectItem/archivedItems';
import {useProjectItems} from '../projectItem/sync/projectItems';
import {useRecords} from '../records/recordStore';
import {useWithCompanion, type LiveResource} from '../resource';
import {useToday} from '../todayStore';
import {useCurrentBlockers} from './useCurrentBlockers';

/** Why figures are partial. `opening` lasts for one read of the cache or of GitHub. */
export type Gap =
  'opening' | 'loading' | 'items' | 'archive' | 'archiveUnsupported';

/** A project with its figures. */
export interface Planning {
  project: Project;
  measure: Measure;
  today: Day;
  /** Every item by position, then the archived ones. */
  entries: Entry[];
  total: Tally;
  /** Empty without an iteration field. */
  sprints: Sprint[];
  gap?: Gap;
}

/** A project's figures from the cache at once, kept up to date with its items. */
export function usePlanning(projectId: string): LiveResource<Planning> {
  const items = useProjectItems([projectId]);
  const archive = useArchivedItems(projectId);
  const weight = useWeightChoices(({values}) => values[projectId]);
  const done = useDoneChoices(({values}) => values[projectId]);
  const today = useToday(({day}) => day);
  const [project] = items.projects;
  const archived = archive.resource.data;
  useCurrentBlockers(items.entries);

  // A resource shows while its records are still coming out of the cache.
  const isAllHeld = useRecords(({orders, items: held}) => {
    const order = orders.get(projectId) ?? [];
    return (
      order.length === items.entries.length || order.every(id => held.has(id))
    );
  });
  const isArchiveHeld = useRecords(({items: held}) =>
    (archived?.itemIds ?? []).every(id => held.has(id)),
  );

  function findGap(): Gap | undefined {
    const {isLoading, isPartial} = archive.resource;
    if (!items.isComplete) {
      return items.resource.isLoading ? 'loading' : 'items';
    }
    if (!isAllHeld) {
      return items.resource.isLoading ? 'opening' : 'items';
    }
    if (isPartial) {
      return isLoading ? 'loading' : 'archive';
    }
    if (!archived || (isLoading && !isArchiveHeld)) {
      return isLoading ? 'opening' : 'archive';
    }
    return archived.isUnsupported ? 'archiveUnsupported' : undefined;
  }
  const gap = findGap();

  // The archive joins in one go, or each chunk from the cache would redo the figures.
  const [hasOpened, setHasOpened] = useState(gap !== 'opening');
  if (!hasOpened && gap !== 'opening') {
    setHasOpened(true);
  }
  const archivedEntries = hasOpened ? archive.entries : undefined;

  const figures = useMemo(() => {
    if (!project) {
      return undefined;
    }
    const entries = [...items.entries, ...(archivedEntries ?? [])];
    const chosen = measureOf(project, {weight, done});
    const measure = weight ? chosen : usefulMeasure(entries, chosen);
    const field = iterationFieldOf(project);
    return {
      project,
      measure,
      today,
      entries,
      total: tallyOf(entries, measure),
      sprints: field ? sprintsOf(entries, field, measure, today) : [],
    };
  }, [project, items.entries, archivedEntries, weight, done, today]);

  const data = useMemo(() => figures && {...figures, gap}, [figures, gap]);
  return useWithCompanion(
    {...items.resource, data, notice: items.loads[0]?.notice},
    archive.resource,
  );
}

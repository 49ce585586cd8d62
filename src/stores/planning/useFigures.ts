import {useMemo} from 'react';
import type {Day} from '../../domain/calendar';
import {
  measureOf,
  tallyOf,
  usefulMeasure,
  withArchived,
  type Measure,
  type Tally,
} from '../../domain/planning/figures';
import {sprintsOf, type Sprint} from '../../domain/planning/sprints';
import type {Entry, Project} from '../../domain/project';
import {iterationFieldOf} from '../../domain/project/fields';
import {useDoneChoices} from '../preferences/doneStatusStore';
import {useWeightChoices} from '../preferences/weightsStore';
import {useToday} from '../todayStore';

/** A project's items, and what they are measured by. */
export interface MeasuredItems {
  project: Project;
  measure: Measure;
  today: Day;
  /** Every item by position, then the archived ones. */
  entries: Entry[];
  unarchived: Entry[];
  archived: Entry[];
}

export interface Figures {
  total: Tally;
  /** Empty without an iteration field. */
  sprints: Sprint[];
}

const NO_ENTRIES: Entry[] = [];

/** What the figures go by. It stays the same object while items are edited. */
function useBasis(project: Project | undefined, entries: Entry[]) {
  const weight = useWeightChoices(({values}) => values[project?.id ?? '']);
  const done = useDoneChoices(({values}) => values[project?.id ?? '']);
  const today = useToday(({day}) => day);
  const chosen = useMemo(
    () => project && measureOf(project, {weight, done}),
    [project, weight, done],
  );
  const weightField = useMemo(
    () =>
      chosen && (weight ? chosen : usefulMeasure(entries, chosen)).weightField,
    [chosen, weight, entries],
  );
  return useMemo(
    () => project && {project, today, measure: {...chosen, weightField}},
    [project, today, chosen, weightField],
  );
}

export function useMeasuredItems(
  project: Project | undefined,
  unarchived: Entry[],
  archived = NO_ENTRIES,
): MeasuredItems | undefined {
  const entries = useMemo(
    () => unarchived.concat(archived),
    [unarchived, archived],
  );
  const basis = useBasis(project, entries);
  return useMemo(
    () => basis && {...basis, entries, unarchived, archived},
    [basis, entries, unarchived, archived],
  );
}

function useCounts(items: MeasuredItems | undefined, entries = NO_ENTRIES) {
  const {project, measure, today} = items ?? {};
  return useMemo(() => {
    if (!project || !measure || !today) {
      return undefined;
    }
    const field = iterationFieldOf(project);
    return {
      total: tallyOf(entries, measure),
      sprints: field ? sprintsOf(entries, field, measure, today) : [],
    };
  }, [project, measure, today, entries]);
}

/** The archive is counted apart, so that its arrival doesn't recount the rest, nor an edit the archive. */
export function useFigures(items?: MeasuredItems): Figures | undefined {
  const counts = useCounts(items, items?.unarchived);
  const archive = useCounts(items, items?.archived);
  return useMemo(
    () =>
      counts && {
        total: withArchived(counts.total, archive?.total),
        sprints: counts.sprints.map((sprint, index) =>
          withArchived(sprint, archive?.sprints[index]),
        ),
      },
    [counts, archive],
  );
}

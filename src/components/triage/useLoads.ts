import {useMemo} from 'react';
import {entriesIn, loadsOf, tallyOf} from '../../domain/planning/figures';
import {isUnderWay, sprintsOf, timingOf} from '../../domain/planning/sprints';
import {iterationFieldOf} from '../../domain/project/fields';
import {choiceIdOf} from '../../domain/project/fieldValues';
import type {Candidate} from '../../domain/triage';
import {pickedValue, type Picks} from '../../domain/triage/picks';
import type {PlannedItems} from '../../stores/planning/usePlanning';
import {useDebouncedValue} from '../../stores/useDebouncedValue';
import {figureText} from '../planning/wording';

/** The picked sprint, or else the one under way. No other is counted. */
function sprintIn(
  {project, entries, measure, today}: PlannedItems,
  pickedId?: string,
) {
  const field = iterationFieldOf(project);
  if (!field) {
    return undefined;
  }
  const iterations = field.iterations.filter(
    it => it.id === pickedId || timingOf(it, today) === 'current',
  );
  const ids = new Set(iterations.map(({id}) => id));
  const members = entries.filter(({item}) =>
    ids.has(choiceIdOf(item.fieldValues[field.id]) ?? ''),
  );
  const sprints = sprintsOf(members, {...field, iterations}, measure, today);
  return (
    sprints.find(({iteration}) => iteration.id === pickedId) ??
    sprints.find(isUnderWay)
  );
}

/** In the sprint chosen for the item, or the one under way. Without either, all that is unfinished. */
export function useLoads(
  items: PlannedItems,
  candidate: Candidate,
  picks: Picks,
) {
  const field = iterationFieldOf(items.project);
  // Both a task late, so that a tap or a save doesn't wait for the count.
  const counted = useDebouncedValue(items, 0);
  const pickedId = useDebouncedValue(
    field && choiceIdOf(pickedValue(picks, candidate, field)),
    0,
  );
  return useMemo(() => {
    const {entries, measure} = counted;
    const sprint = sprintIn(counted, pickedId);
    const loads = loadsOf(
      sprint ? entriesIn(sprint) : tallyOf(entries, measure).unfinished,
      measure,
    );
    return {
      note: sprint ? `load in ${sprint.iteration.title}` : 'unfinished work',
      of: (id: string) =>
        figureText(loads.find(({person}) => person?.id === id)?.scope ?? 0),
    };
  }, [counted, pickedId]);
}

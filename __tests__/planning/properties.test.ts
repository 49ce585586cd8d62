import fc from 'fast-check';
import {addDays} from '../../src/domain/calendar';
import {projectBurnUp, sprintBurnUp} from '../../src/domain/planning/burnUp';
import {sprintLoadsOf} from '../../src/domain/planning/capacity';
import {
  finishedAtOf,
  progressOf,
  tallyOf,
  totalWeightOf,
} from '../../src/domain/planning/figures';
import {velocityOf} from '../../src/domain/planning/sprints';
import {DONE, entryWith, inZone, MEASURE, sprintsOn, ZONES} from './fixtures';

const HALF_HOUR = 1_800_000;
const FIRST_DAY = '2027-03-08';

// On a half hour or a second before it, where days begin and end.
const instant = fc
  .tuple(fc.nat(35 * 48), fc.constantFrom(0, 1000))
  .map(([count, early]) =>
    new Date(Date.parse(FIRST_DAY) + count * HALF_HOUR - early).toISOString(),
  );

const items = fc.array(
  fc.record(
    {
      points: fc.constantFrom(-2, 0, 0.1, 0.5, 1, 3, 8),
      status: fc.constantFrom('Todo', DONE),
      statusAt: instant,
      sprint: fc.constantFrom('1', '2', '3', 'deleted'),
      sprintAt: instant,
      createdAt: instant,
      closedAt: instant,
      stateReason: fc.constantFrom('completed', 'not_planned', 'duplicate'),
      archived: fc.boolean(),
      logins: fc.subarray(['mira', 'ravi', 'lena']),
    },
    {requiredKeys: []},
  ),
  {maxLength: 40, size: 'max'},
);
const days = fc.nat(35).map(count => addDays(FIRST_DAY, count));
const sum = (all, key) => all.reduce((total, it) => total + it[key], 0);

function figuresOf(seeds, today) {
  const sprints = sprintsOn(today, seeds);
  const total = tallyOf(seeds.map(entryWith), MEASURE);
  return {
    velocity: velocityOf(sprints)?.average,
    tallies: [
      total,
      ...sprints,
      ...sprints.flatMap(it => sprintLoadsOf(it, sprints)),
    ].map(({done, scope}) => ({done, scope})),
    burnUps: [
      projectBurnUp(total, MEASURE, today),
      ...sprints.map(sprint => sprintBurnUp(sprint, today)),
    ],
  };
}

describe.each(ZONES)('in %s', timeZone => {
  const check = property =>
    inZone(timeZone, () =>
      fc.assert(fc.property(items, days, property), {seed: 15, numRuns: 25}),
    );

  test('loads add up to the total', () =>
    check((seeds, today) => {
      const sprints = sprintsOn(today, seeds);
      for (const sprint of sprints) {
        const loads = sprintLoadsOf(sprint, sprints);
        expect(sum(loads, 'scope')).toBeCloseTo(sprint.scope, 8);
        expect(sum(loads, 'done')).toBeCloseTo(sprint.done, 8);
      }
    }));

  test('done never exceeds scope', () =>
    check((seeds, today) => {
      const {tallies, burnUps} = figuresOf(seeds, today);
      const all = [...tallies, ...burnUps.flatMap(({points}) => points)];
      expect(
        all.filter(({done, scope}) => !(done >= 0 && done <= scope + 1e-9)),
      ).toEqual([]);
    }));

  test('archiving what is finished changes no figure', () =>
    check((seeds, today) => {
      const archived = seeds.map(seed =>
        progressOf(entryWith(seed), MEASURE) === 'finished'
          ? {...seed, archived: true}
          : seed,
      );
      expect(figuresOf(archived, today)).toEqual(figuresOf(seeds, today));
    }));

  test('a burn-up’s days are those of the zone’s own calendar', () => {
    const calendar = new Intl.DateTimeFormat('sv', {timeZone});
    check((seeds, today) => {
      for (const sprint of sprintsOn(today, seeds)) {
        for (const {day, done} of sprintBurnUp(sprint, today).points) {
          const isBy = time =>
            day === today || calendar.format(new Date(time)) <= day;
          const finished = sprint.finished.filter(
            entry =>
              isBy(entry.item.setAt.sprint) &&
              isBy(finishedAtOf(entry, MEASURE)),
          );
          expect(done).toBeCloseTo(totalWeightOf(finished, MEASURE), 8);
        }
      }
    });
  });
});

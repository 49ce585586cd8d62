import fc from 'fast-check';
import {SECOND} from '../../dev/github/world/time';
import {Allowance} from '../../server/worker/allowance';
import {decide} from '../../server/worker/decide';
import {PULL_EVENTS} from '../../src/domain/automation';

const LATER = 10_000 * SECOND;
const rulesSince = (since, events = PULL_EVENTS) =>
  events.map(event => ({event, statusOptionId: `on-${event}`, since}));
const RULES = rulesSince(0);

/** Times are given in seconds. */
const pull = ({state = 'OPEN', ...times}) => ({
  reference: 'mira/lamp#1',
  state,
  ...Object.fromEntries(
    Object.entries({openedAt: 100, ...times}).map(([name, seconds]) => [
      name,
      seconds * SECOND,
    ]),
  ),
});
const itemWith = (...pulls) => ({pulls, statusChanges: []});
const outcome = (item, rules = RULES, handled = undefined) => {
  const decision = decide(item, rules, handled, LATER);
  return decision.outcome === 'moved' ? decision.cause.event : decision.outcome;
};

test.each([
  ['opened', {}],
  ['ready_for_review', {readyAt: 200}],
  ['review_approved', {readyAt: 200, approvedAt: 300}],
  ['ready_for_review', {approvedAt: 200, readyAt: 300}],
  ['merged', {state: 'MERGED', approvedAt: 300, endedAt: 300}],
  ['merged', {state: 'MERGED', endedAt: 300, approvedAt: 400}],
  ['closed', {state: 'CLOSED', approvedAt: 200, endedAt: 300}],
])('the newest event is %s for %j', (event, history) => {
  expect(outcome(itemWith(pull(history)))).toBe(event);
});

test('an event without a rule hides no earlier one', () => {
  const item = itemWith(pull({approvedAt: 200}));
  expect(outcome(item, rulesSince(0, ['opened']))).toBe('opened');
});

test.each([
  ['opened', 'item_closed'],
  ['ready_for_review', 'item_closed'],
  ['review_approved', 'item_closed'],
  ['merged', 'merged'],
])('with a rule only for %s, a merged item gives %s', (event, expected) => {
  const merged = pull({
    state: 'MERGED',
    readyAt: 200,
    approvedAt: 300,
    endedAt: 304,
  });
  const item = {...itemWith(merged), isClosed: true};
  expect(outcome(item, rulesSince(0, [event]))).toBe(expected);
});

test('a merge is not also a close', () => {
  const item = itemWith(pull({state: 'MERGED', endedAt: 300}));
  expect(outcome(item, rulesSince(0, ['closed']))).toBe('none');
});

test.each([{state: 'OPEN'}, {state: 'MERGED', endedAt: 200}])(
  'closing one pull request means nothing while another is $state',
  other => {
    const item = itemWith(pull(other), pull({state: 'CLOSED', endedAt: 300}));
    expect(outcome(item, rulesSince(0, ['closed']))).toBe('none');
  },
);

test('what happened before a rule is history, but not within its second', () => {
  const item = itemWith(pull({}));
  expect(outcome(item, rulesSince(101 * SECOND))).toBe('none');
  expect(outcome(item, rulesSince(100.4 * SECOND))).toBe('opened');
});

test('linking an old pull request counts only while it is open', () => {
  const rules = rulesSince(500 * SECOND);
  const merged = {state: 'MERGED', endedAt: 200};
  expect(outcome(itemWith(pull({linkedAt: 600})), rules)).toBe('opened');
  expect(outcome(itemWith(pull({...merged, linkedAt: 600})), rules)).toBe(
    'none',
  );
});

test('an event waits 15 seconds for GitHub’s workflows', () => {
  expect(decide(itemWith(pull({})), RULES, undefined, 114 * SECOND)).toEqual({
    outcome: 'wait',
    until: 115 * SECOND,
  });
});

test.each([
  ['a person before the event', 90, false, 'opened'],
  ['anyone within 15 seconds', 115, false, 'opened'],
  ['a person afterwards', 116, false, 'set_by_person'],
  ['a workflow, however late', 900, true, 'opened'],
])('a status set by %s', (_, seconds, byWorkflow, expected) => {
  const statusChanges = [{at: seconds * SECOND, byWorkflow}];
  expect(outcome({pulls: [pull({})], statusChanges})).toBe(expected);
});

test('in whatever order states are seen, each event applies once and none over a newer', () => {
  const time = fc.integer({min: 100, max: 110});
  const maybe = fc.option(time, {nil: undefined});
  const anyPull = fc
    .record({openedAt: time, readyAt: maybe, approvedAt: maybe})
    .map(times => pull(JSON.parse(JSON.stringify(times))));

  fc.assert(
    fc.property(fc.array(fc.array(anyPull, {maxLength: 3})), snapshots => {
      const applied = [];
      for (const pulls of [...snapshots, ...snapshots]) {
        const {cause} = decide(
          itemWith(...pulls),
          RULES,
          applied.at(-1),
          LATER,
        );
        applied.push(...(cause ? [cause] : []));
      }
      const order = applied.map(
        ({at, event}) => at + PULL_EVENTS.indexOf(event),
      );
      expect(order).toEqual([...new Set(order)].sort((a, b) => a - b));
    }),
    {seed: 5},
  );
});

test('no pattern of demand takes 500 points in an hour', () => {
  const idleTimes = fc.array(fc.nat(600_000), {minLength: 1, maxLength: 6});
  fc.assert(
    fc.property(idleTimes, gaps => {
      const allowance = new Allowance(0);
      const spentAt = [];
      let now = 0;
      for (const gap of gaps) {
        now += gap;
        for (let count = 0; count < 501; count += 1) {
          now = Math.max(now, allowance.availableAt(1));
          allowance.spendPoint(now);
          spentAt.push(now);
        }
      }
      const spans = spentAt.slice(499).map((at, index) => at - spentAt[index]);
      expect(Math.min(...spans)).toBeGreaterThan(3_600_000);
    }),
    {seed: 5, numRuns: 30},
  );
});

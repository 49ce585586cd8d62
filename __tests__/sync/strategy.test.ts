import {DAY, HOUR, MINUTE, SECOND} from '../../dev/github/world/time';
import {
  checkpointsOf,
  chooseStrategy,
} from '../../src/domain/projectItem/syncStrategy';

const READ_AT = Date.parse('2030-03-05T09:00:00Z');
const QUIET = {updatedAt: '2030-03-01T09:00:00Z', itemCount: 500};
const MOVED = {...QUIET, updatedAt: '2030-03-05T09:01:00Z'};
const ACCOUNTED = {heldCount: 500, isDependable: true, explainsStamp: true};

function strategies({after = 2 * MINUTE, tookMs = SECOND, ...situation}) {
  const read = {at: READ_AT, atOnGitHub: READ_AT, tookMs};
  const sync = {
    isComplete: true,
    ...checkpointsOf(QUIET, read),
    readInFullAt: READ_AT,
  };
  return [true, false].map(isProminent =>
    chooseStrategy(sync, {
      now: READ_AT + after,
      reason: 'background',
      stamp: QUIET,
      isProminent,
      ...situation,
    }),
  );
}

const found = changes => ({stamp: MOVED, changes: {...ACCOUNTED, ...changes}});

test.each([
  ['nothing changed', 'nothing', 'nothing', {}],
  ['the stamp moved', 'sweep', 'changes', {stamp: MOVED}],
  ['the changes account for it', 'sweep', 'changes', found()],
  ['an item is missing', 'sweep', 'sweep', found({heldCount: 501})],
  ['the filter is unproven', 'sweep', 'sweep', found({isDependable: false})],
  [
    'no item explains the stamp',
    'sweep',
    'sweep',
    found({explainsStamp: false}),
  ],
  ['the last answers had holes', 'sweep', 'sweep', {hasHoles: true}],
  [
    'the last sweep was long',
    'changes',
    'changes',
    {stamp: MOVED, tookMs: MINUTE},
  ],
  ['an hour passed', 'sweep', 'changes', {after: HOUR}],
  ['the clock went back', 'sweep', 'changes', {after: -3 * HOUR}],
  ['it opens after a day', 'reread', 'sweep', {after: DAY, reason: 'open'}],
  ['it is pulled', 'reread', 'changes', {reason: 'pull', stamp: undefined}],
])('when %s: %s if prominent, else %s', (_, prominent, other, situation) => {
  expect(strategies(situation)).toEqual([prominent, other]);
});

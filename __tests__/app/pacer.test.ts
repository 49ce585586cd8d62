import {createPacer} from '../../src/components/layout/pacer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Draws rows that take `costMs` each, and gives how many each task drew. */
function draw(pacer, count, costMs, layoutMs = 0) {
  let drawn = 0;
  function drawRow() {
    if (pacer.hasTime()) {
      drawn += 1;
      jest.setSystemTime(Date.now() + costMs);
    } else {
      const stop = pacer.wait(() => {
        stop();
        woken.push(drawRow);
      });
    }
  }
  const woken = Array(count).fill(drawRow);
  const counts = [];
  while (woken.length > 0) {
    drawn = 0;
    woken.splice(0).forEach(row => row());
    counts.push(drawn);
    jest.setSystemTime(Date.now() + layoutMs);
    jest.runOnlyPendingTimers();
  }
  return counts;
}

function pacerAtRest() {
  const pacer = createPacer();
  pacer.begin();
  jest.runOnlyPendingTimers();
  return pacer;
}

test('a new list draws no row in the task that mounts it', () => {
  const pacer = createPacer();
  pacer.begin();
  expect(draw(pacer, 7, 3)).toEqual([0, 3, 3, 1]);
});

test.each([
  ['quick rows are drawn at once', 0, [7]],
  ['others are spread over tasks', 3, [3, 3, 1]],
  ['a slow device still draws one in each task', 40, [1, 1, 1, 1, 1, 1, 1]],
])('after a change, %s', (_, costMs, counts) => {
  const pacer = pacerAtRest();
  pacer.begin();
  expect(draw(pacer, 7, costMs)).toEqual(counts);
});

test('once a change is drawn, rows that scroll into view never wait', () => {
  const pacer = createPacer();
  pacer.begin();
  draw(pacer, 7, 3);
  expect(draw(pacer, 7, 40)).toEqual([7]);
});

test('slices grow while each layout is a long task anyway, and shrink again', () => {
  const pacer = pacerAtRest();
  pacer.begin();
  expect(draw(pacer, 11, 8, 60)).toEqual([1, 1, 1, 4, 4]);
  pacer.begin();
  expect(draw(pacer, 6, 8)).toEqual([4, 1, 1]);
});

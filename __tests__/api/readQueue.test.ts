import {createReadQueue} from '../../src/api/github/transport/readQueue';
import {sleep} from '../../src/api/sleep';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function recordingQueue() {
  const queue = createReadQueue();
  const reads = [];
  const read = (name, priority, ms, signal) =>
    queue.run(
      () => {
        reads.push({name, from: Date.now(), to: Date.now() + ms});
        return sleep(ms);
      },
      {priority: () => priority, signal},
    );
  return {queue, reads, read};
}

test('four reads run at once, and what is on screen goes next', async () => {
  const {reads, read} = recordingQueue();
  [...'abcde'].forEach(name => read(name, 'background', 100));
  await jest.advanceTimersByTimeAsync(1);
  read('page', 'visible', 100);
  read('tap', 'interactive', 100);

  await jest.advanceTimersByTimeAsync(50);
  expect(reads).toHaveLength(4);
  await jest.runAllTimersAsync();

  expect(reads.slice(4).map(({name}) => name)).toEqual(['tap', 'page', 'e']);
});

test('of reads that are asked for together, the most urgent starts first', async () => {
  const {reads, read} = recordingQueue();
  read('page', 'visible', 100);
  read('changes', 'screenful', 100);

  await jest.runAllTimersAsync();

  expect(reads.map(({name}) => name)).toEqual(['changes', 'page']);
});

test('no minute holds more than 60 seconds of processing', async () => {
  const {reads, read} = recordingQueue();
  for (let page = 0; page < 100; page += 1) {
    read(page, 'visible', 1_900);
  }

  await jest.runAllTimersAsync();

  expect(reads).toHaveLength(100);
  for (const {from} of reads) {
    const inMinute = reads.filter(
      other => other.from >= from && other.from < from + 60_000,
    );
    expect(inMinute.length * 1_900).toBeLessThanOrEqual(60_000);
  }
});

test.each([
  ['background', 'visible'],
  ['visible', 'screenful'],
])('%s reads leave processing time for %s ones', async (lower, higher) => {
  const {reads, read} = recordingQueue();
  for (let page = 0; page < 100; page += 1) {
    read(page, lower, 1_900);
  }
  await jest.advanceTimersByTimeAsync(30_000);
  const sentBefore = reads.length;

  read('urgent', higher, 600);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(reads.slice(sentBefore).map(({name}) => name)).toEqual(['urgent']);
});

test('a read that is cancelled while waiting is never sent', async () => {
  const {queue, reads, read} = recordingQueue();
  const life = new AbortController();
  queue.narrowToOneLane();
  read('first', 'visible', 100);
  const cancelled = read('second', 'visible', 100, life.signal);

  life.abort();

  await expect(cancelled).rejects.toMatchObject({kind: 'cancelled'});
  await jest.runAllTimersAsync();
  expect(reads.map(({name}) => name)).toEqual(['first']);
});

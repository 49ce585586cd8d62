import {setTimeout as realDelay} from 'node:timers/promises';
import {createGitHub, startGitHub} from '../../dev/github';
import {connect} from '../faults/simulation/network';
import {delay, finish, startVirtualTime} from '../faults/simulation/time';
import {loadSqlite} from './device';
import {stopAfterTest} from './running';

let isVirtual = false;

const onVirtualTime =
  body =>
  async (...row) => {
    await loadSqlite();
    startVirtualTime();
    isVirtual = true;
    stopAfterTest({
      stop() {
        isVirtual = false;
        jest.useRealTimers();
      },
    });
    await finish(body(...row));
  };

/** Jest's `test`, except that time jumps to the next timer whenever all else waits. */
export const test = (title, body) => global.test(title, onVirtualTime(body));
test.each = table => (title, body) =>
  global.test.each(table)(title, onVirtualTime(body));

export const pause = ms => (isVirtual ? delay(ms) : realDelay(ms));

/** A stand-in that stops after the test. A socket would take real time. */
export async function startStandIn(options) {
  if (!isVirtual) {
    return stopAfterTest(await startGitHub(options));
  }
  const github = createGitHub('https://github.test', options);
  connect(github);
  return stopAfterTest(github);
}

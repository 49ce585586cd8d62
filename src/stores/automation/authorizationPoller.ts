import {sleep} from '../../api/sleep';
import {monotonicNow} from '../../domain/clock';
import type {AutomationStatus} from '../../domain/automation';
import {toFailure} from '../../domain/failure';
import {onResume} from '../deviceStore';
import {onEnd, type Account} from '../scope';
import {serviceOf} from './link';

// The pauses grow, so an abandoned page costs about 30 polls before it expires.
const FIRST_PAUSE_MS = 2_000;
const PAUSE_GROWTH = 1.2;
const MAX_PAUSE_MS = 30_000;
const PATIENCE_MS = 10 * 60_000;

/** Learns from the service how the authorization in the browser ended. */
export function createAuthorizationPoller(account: Account) {
  let endPause = () => {};
  const pollNow = () => endPause();
  const nextRequestToPoll = () =>
    new Promise<void>(resolve => (endPause = resolve));
  // Android pauses timers behind the in-app browser.
  onEnd(account, onResume(account.app, pollNow));

  /** Rides out a dropped connection: the person is busy in the browser. */
  async function poll() {
    try {
      return await serviceOf(account)('getStatus');
    } catch (error) {
      if (toFailure(error).kind === 'unauthorized') {
        throw error;
      }
      return undefined;
    }
  }

  return {
    pollNow,

    /** Undefined when the service stayed out of reach. */
    async untilEnded(
      signal: AbortSignal,
    ): Promise<AutomationStatus | undefined> {
      const deadline = monotonicNow() + PATIENCE_MS;
      let pauseMs = FIRST_PAUSE_MS;
      let requested = nextRequestToPoll();
      let status;
      do {
        await Promise.race([sleep(pauseMs, signal), requested]);
        pauseMs = Math.min(pauseMs * PAUSE_GROWTH, MAX_PAUSE_MS);
        requested = nextRequestToPoll();
        status = await poll();
      } while (status ? status.authorizing : monotonicNow() < deadline);
      return status;
    },
  };
}

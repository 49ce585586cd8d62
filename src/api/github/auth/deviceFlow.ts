import {monotonicNow} from '../../../domain/clock';
import {REQUESTED_SCOPES} from '../../../domain/auth/scopes';
import {toFailure, type Failure} from '../../../domain/failure';
import {sleep, throwIfCancelled} from '../../sleep';
import {
  grantOf,
  postOAuth,
  refusalOf,
  requestToken,
  type Grant,
  type OAuthApp,
} from './oauth';

interface DeviceCode {
  deviceCode: string;
  userCode: string;
  verificationUrl: string;
  expiresAt: number;
  intervalSeconds: number;
}

type CodeAnswer =
  | {state: 'granted'; grant: Grant}
  /** `failure`: the last poll failed, so an approval may have gone unseen. */
  | {state: 'expired' | 'denied'; failure?: Failure};

type PollResult = CodeAnswer | {state: 'pending'; intervalSeconds: number};

interface DeviceCodeReply {
  error?: string;
  device_code?: string;
  user_code: string;
  verification_uri: string;
  expires_in: number;
  interval?: number;
}

const DEFAULT_INTERVAL_SECONDS = 5;
const SLOW_DOWN_SECONDS = 5;
/** The last poll leaves this long before expiry, so that it arrives in time. */
const LAST_POLL_LEAD_MS = 2_000;
// Android pauses timers behind the in-app browser. Short sleeps against the
// clock make a poll that fell due there go out right after the return.
const TICK_MS = 250;

export async function requestDeviceCode(
  app: OAuthApp,
  signal: AbortSignal,
): Promise<DeviceCode> {
  const reply = await postOAuth<DeviceCodeReply>(
    app,
    '/login/device/code',
    {scope: REQUESTED_SCOPES.join(' ')},
    signal,
  );
  if (!reply.device_code) {
    throw refusalOf(reply);
  }
  return {
    deviceCode: reply.device_code,
    userCode: reply.user_code,
    verificationUrl: reply.verification_uri,
    expiresAt: Date.now() + reply.expires_in * 1000,
    intervalSeconds: reply.interval ?? DEFAULT_INTERVAL_SECONDS,
  };
}

export async function pollDeviceCode(
  app: OAuthApp,
  {deviceCode, intervalSeconds}: DeviceCode,
  signal: AbortSignal,
): Promise<PollResult> {
  const reply = await requestToken(
    app,
    {
      device_code: deviceCode,
      grant_type: 'urn:ietf:params:oauth:grant-type:device_code',
    },
    signal,
  );
  switch (reply.error) {
    case 'authorization_pending':
      return {state: 'pending', intervalSeconds};
    case 'slow_down':
      return {
        state: 'pending',
        intervalSeconds: Math.max(
          intervalSeconds + SLOW_DOWN_SECONDS,
          reply.interval ?? 0,
        ),
      };
    case 'expired_token':
    case 'token_expired':
      return {state: 'expired'};
    case 'access_denied':
      return {state: 'denied'};
    default:
      return {state: 'granted', grant: grantOf(reply, REQUESTED_SCOPES)};
  }
}

async function sleepUntil(time: number, signal: AbortSignal): Promise<void> {
  while (monotonicNow() <= time) {
    await sleep(Math.min(TICK_MS, time - monotonicNow() + 1), signal);
  }
}

/** Polls through faults until the code is answered or expires. `onPending` gets each poll's failure, if any. */
export async function awaitAnswer(
  app: OAuthApp,
  code: DeviceCode,
  signal: AbortSignal,
  onPending: (failure?: Failure) => void,
): Promise<CodeAnswer> {
  const expiresAt = monotonicNow() + code.expiresAt - Date.now();
  const lastPollAt = expiresAt - LAST_POLL_LEAD_MS;
  let {intervalSeconds} = code;
  let failure: Failure | undefined;

  for (let isLast = false; !isLast;) {
    const interval = intervalSeconds * 1000;
    const due = monotonicNow() + interval;
    // If no further poll fits before the code expires, this one is delayed until just before then.
    const pollAt =
      due + interval > lastPollAt ? Math.max(due, lastPollAt) : due;
    await sleepUntil(Math.min(pollAt, expiresAt), signal);
    isLast = monotonicNow() >= lastPollAt;
    try {
      const result = await pollDeviceCode(
        app,
        {...code, intervalSeconds},
        signal,
      );
      if (result.state !== 'pending') {
        return result;
      }
      intervalSeconds = result.intervalSeconds;
      failure = undefined;
    } catch (error) {
      failure = toFailure(error);
      if (failure.kind === 'rejected') {
        throw failure;
      }
    }
    throwIfCancelled(signal);
    onPending(failure);
  }
  return {state: 'expired', failure};
}

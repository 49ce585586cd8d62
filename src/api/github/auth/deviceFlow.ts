import {REQUESTED_SCOPES} from '../../../domain/auth/scopes';
import {
  grantOf,
  postOAuth,
  refusalOf,
  requestToken,
  type Grant,
  type OAuthApp,
} from './oauth';

export interface DeviceCode {
  deviceCode: string;
  userCode: string;
  verificationUrl: string;
  expiresAt: number;
  intervalSeconds: number;
}

type PollResult =
  | {state: 'pending'; intervalSeconds: number}
  | {state: 'granted'; grant: Grant}
  | {state: 'expired' | 'denied'};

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

import {hash} from 'node:crypto';
import {createMiddleware} from 'hono/factory';
import {LRUCache} from 'lru-cache';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import type {Context} from '../context';
import {ownerOfToken} from '../github/oauthApp';
import {Refusal} from '../refusal';
import type {WithAddress} from './clientAddress';
import {tooManyRequests} from './rateLimit';

export type WithCaller = WithAddress & {Variables: {userId: number}};

const BEARER = /^Bearer +([\w.~+/=-]{1,1024})$/i;
const CHECK_LIFETIME_MS = 60_000;
const CHECKS_KEPT = 10_000;
const FAILED_CHECKS_PER_ADDRESS = {points: 30, duration: 10 * 60};

/** GitHub may count all users' token checks against one hourly limit, so few are made. */
function createTokenCheck({phoneApp, now}: Context) {
  const failures = new RateLimiterMemory(FAILED_CHECKS_PER_ADDRESS);

  /** A check counts as failed until it ends otherwise, so that a burst can't outrun the limit. */
  async function askGitHub(token: string, address: string) {
    let userId;
    try {
      await failures.consume(address).catch(result => {
        throw tooManyRequests(result);
      });
      userId = await ownerOfToken(phoneApp, token);
      return {userId};
    } finally {
      if (userId !== null) {
        await failures.reward(address);
      }
    }
  }

  type Check = {userId: number | null};
  const checks = new LRUCache<string, Check, () => Promise<Check>>({
    max: CHECKS_KEPT,
    ttl: CHECK_LIFETIME_MS,
    ttlResolution: 0,
    perf: {now},
    fetchMethod: (_hash, _stale, {context: ask}) => ask(),
  });

  return (token: string, address: string) =>
    checks.forceFetch(hash('sha256', token), {
      context: () => askGitHub(token, address),
    });
}

/** The caller is whoever GitHub says holds this token of our phone app. The token is not kept. */
export function identifyCaller(context: Context) {
  const checkToken = createTokenCheck(context);
  return createMiddleware<WithCaller>(async (c, next) => {
    const token = BEARER.exec(c.req.header('Authorization') ?? '')?.[1];
    const userId = token
      ? (await checkToken(token, c.var.clientAddress)).userId
      : null;
    if (userId === null) {
      c.header('WWW-Authenticate', 'Bearer');
      throw new Refusal('unauthorized', 'Sign in with the Laneway app.');
    }
    c.set('userId', userId);
    await next();
  });
}

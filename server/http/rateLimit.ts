import {getConnInfo} from '@hono/node-server/conninfo';
import type {Context as RequestContext} from 'hono';
import {createMiddleware} from 'hono/factory';
import {RateLimiterMemory, type RateLimiterRes} from 'rate-limiter-flexible';
import {Refusal} from '../refusal';

/** Counted in memory, so that a flood never reaches the database. */
export function limitPerMinute(
  requests: number,
  keyOf: (c: RequestContext) => string | number,
) {
  const limiter = new RateLimiterMemory({points: requests, duration: 60});
  return createMiddleware(async (c, next) => {
    await limiter.consume(keyOf(c)).catch(({msBeforeNext}: RateLimiterRes) => {
      c.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      throw new Refusal('too_many_requests', 'Try again in a minute.');
    });
    await next();
  });
}

/** Each of our proxies appends the address it saw. What comes before is the client's own claim. */
export function clientAddress(c: RequestContext, trustedProxies: number) {
  const peer = getConnInfo(c).remote.address ?? '';
  const hops = [...(c.req.header('X-Forwarded-For')?.split(',') ?? []), peer];
  return hops.at(-1 - trustedProxies)?.trim() ?? peer;
}

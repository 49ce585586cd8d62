import type {Context as RequestContext} from 'hono';
import {createMiddleware} from 'hono/factory';
import {RateLimiterMemory, type RateLimiterRes} from 'rate-limiter-flexible';
import {Refusal} from '../refusal';

export const tooManyRequests = ({msBeforeNext}: RateLimiterRes) =>
  new Refusal('too_many_requests', 'Try again later.', msBeforeNext);

/** Counted in memory, so that a flood never reaches the database. */
export function limitPerMinute(
  requests: number,
  keyOf: (c: RequestContext) => string | number,
) {
  const limiter = new RateLimiterMemory({points: requests, duration: 60});
  return createMiddleware(async (c, next) => {
    await limiter.consume(keyOf(c)).catch(result => {
      throw tooManyRequests(result);
    });
    await next();
  });
}

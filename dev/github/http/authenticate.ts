import type {MiddlewareHandler} from 'hono';
import type {Host, HostEnv} from '../host';
import {restError, secondaryLimit} from './replies';
import {bearerOf} from './requestLog';

/** Admits a live token within the secondary limits. */
export const authenticate =
  ({tokens, limits}: Host): MiddlewareHandler<HostEnv> =>
  async (c, next) => {
    if (!c.req.header('user-agent')) {
      return c.text(
        'Request forbidden by administrative rules. Please make sure your request has a User-Agent header.',
        403,
      );
    }
    const token = tokens.live(bearerOf(c));
    if (!token) {
      return restError(
        401,
        c.req.header('authorization')
          ? 'Bad credentials'
          : 'Requires authentication',
      );
    }
    c.set('token', token);
    return limits.admit(token.user, c.get('logged'))
      ? next()
      : secondaryLimit(60);
  };

/** Adds the caller's scopes and budget to a reply, unless a fault has given its own. */
export const reportBudget =
  ({tokens, limits}: Host): MiddlewareHandler<HostEnv> =>
  async (c, next) => {
    const token = tokens.live(bearerOf(c));
    await next();
    if (token && c.res.status !== 401 && c.res.status < 500) {
      const headers = {
        'x-oauth-scopes': token.scopes.join(', '),
        ...limits.headers(
          token.user,
          c.get('logged').kind === 'http' ? 'core' : 'graphql',
        ),
      };
      for (const [name, value] of Object.entries(headers)) {
        c.res.headers.set(name, c.res.headers.get(name) ?? String(value));
      }
    }
  };

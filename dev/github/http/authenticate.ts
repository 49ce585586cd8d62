import type {MiddlewareHandler} from 'hono';
import type {Host, HostEnv} from '../host';
import {restError, secondaryLimit} from './replies';
import {bearerOf} from './requestLog';

/** Admits a live token within the secondary limits, and reports its scopes and budget. */
export const authenticate =
  (
    {tokens, limits}: Host,
    resource: 'graphql' | 'core',
  ): MiddlewareHandler<HostEnv> =>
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
    if (limits.admit(token.user, c.get('logged'))) {
      await next();
    } else {
      c.res = secondaryLimit(60);
    }
    c.header('x-oauth-scopes', token.scopes.join(', '));
    for (const [name, value] of Object.entries(
      limits.headers(token.user, resource),
    )) {
      c.header(name, String(value));
    }
    return c.res;
  };

import {createMiddleware} from 'hono/factory';
import type {Context} from '../context';
import {ownerOfToken} from '../github/oauthApp';
import {Refusal} from '../refusal';

export interface WithCaller {
  Variables: {userId: number};
}

const BEARER = /^Bearer +([\w.~+/=-]{1,1024})$/i;

/** The caller is whoever GitHub says holds this token of our phone app. The token is not kept. */
export const identifyCaller = ({phoneApp}: Context) =>
  createMiddleware<WithCaller>(async (c, next) => {
    const token = BEARER.exec(c.req.header('Authorization') ?? '')?.[1];
    const userId = token ? await ownerOfToken(phoneApp, token) : null;
    if (userId === null) {
      c.header('WWW-Authenticate', 'Bearer');
      throw new Refusal('unauthorized', 'Sign in with the Laneway app.');
    }
    c.set('userId', userId);
    await next();
  });

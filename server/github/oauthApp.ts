import * as v from 'valibot';
import type {OAuthApp} from '../../src/api/github/auth/oauth';
import {httpFailure} from '../../src/api/github/transport/failures';
import {send} from '../../src/api/http';

type App = Required<OAuthApp>;

const checkedToken = v.object({user: v.object({id: v.number()})});

/** Null when the token is not a live one of this app. A 401 here means that our secret is wrong. */
async function askAboutToken(
  {host, clientId, clientSecret}: App,
  method: 'POST' | 'DELETE',
  subject: 'token' | 'grant',
  token: string,
) {
  const reply = await send({
    method,
    url: `${host.restUrl}/applications/${clientId}/${subject}`,
    headers: {
      Accept: 'application/vnd.github+json',
      Authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}`,
    },
    body: {access_token: token},
  });
  if (reply.status === 404) {
    return null;
  }
  if (reply.status >= 300) {
    throw httpFailure(reply);
  }
  return reply;
}

/** The id of the user to whom this app's token was issued. */
export async function ownerOfToken(app: App, token: string) {
  const reply = await askAboutToken(app, 'POST', 'token', token);
  return reply && v.parse(checkedToken, reply.body).user.id;
}

export async function revokeToken(app: App, token: string): Promise<void> {
  await askAboutToken(app, 'DELETE', 'token', token);
}

/** Ends all the user's tokens of this app. False when GitHub doesn't know the token. */
export const revokeGrant = async (app: App, token: string): Promise<boolean> =>
  (await askAboutToken(app, 'DELETE', 'grant', token)) !== null;

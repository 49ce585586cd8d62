import {Hono} from 'hono';
import {html} from 'hono/html';
import type {Host, HostEnv} from '../host';
import {APPS, type Token} from '../oauth/tokens';
import {actionButton, page} from './layout';

const PATH = '/settings/applications';

const grantOf = ({app, user}: Token) => `${app} ${user.login}`;

export const applicationPages = ({tokens}: Host) =>
  new Hono<HostEnv>()
    .get('/settings/connections/applications/:clientId', c => c.redirect(PATH))
    .get(PATH, c => {
      const grants = [
        ...new Map(tokens.list().map(token => [grantOf(token), token])),
      ].flatMap(([grant, {app, user, scopes}]) =>
        app === 'personal'
          ? []
          : html`<section>
              <h2>${APPS[app].title}</h2>
              <p>${user.login} granted ${scopes.join(', ')}</p>
              <form method="post">
                ${actionButton(grant, `Revoke ${APPS[app].title}`)}
              </form>
            </section>`,
      );
      return c.html(
        page(
          'Authorized OAuth apps',
          grants.length > 0 ? grants : html`<p>No app is authorized.</p>`,
        ),
      );
    })
    .post(PATH, c => {
      tokens.revoke(
        tokens
          .list()
          .filter(token => grantOf(token) === c.get('logged').variables.action),
      );
      return c.redirect(PATH, 303);
    });

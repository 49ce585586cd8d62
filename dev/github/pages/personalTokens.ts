import {Hono} from 'hono';
import {html} from 'hono/html';
import type {Host, HostEnv} from '../host';
import {splitScopes} from '../oauth/tokens';
import {actionButton, page} from './layout';

const PATH = '/settings/tokens';

const scopesField = (scopes: string[]) =>
  html`<label
    >Scopes <input name="scopes" value="${scopes.join(' ')}"
  /></label>`;

export const personalTokenPages = ({tokens}: Host) =>
  new Hono<HostEnv>()
    .get(`${PATH}/new`, c =>
      c.html(
        page(
          'New personal access token (classic)',
          html`<form method="post">
            ${scopesField(splitScopes(c.req.query('scopes')))}
            <button>Generate token</button>
          </form>`,
        ),
      ),
    )
    .post(`${PATH}/new`, c => {
      const scopes = splitScopes(String(c.get('logged').variables.scopes));
      tokens.issue({app: 'personal', scopes});
      return c.redirect(PATH, 303);
    })
    .get(PATH, c => {
      const forms = tokens.list({app: 'personal'}).map(
        ({accessToken, scopes}) =>
          html`<section>
            <form method="post">
              <label>
                Token <input name="token" value="${accessToken}" readonly />
              </label>
              ${scopesField(scopes)} ${actionButton('update', 'Update token')}
              ${actionButton('delete', 'Delete')}
            </form>
          </section>`,
      );
      return c.html(
        page(
          'Personal access tokens (classic)',
          html`${forms} <a href="${PATH}/new">Generate new token</a>`,
        ),
      );
    })
    .post(PATH, c => {
      const sent = c.get('logged').variables;
      const token = tokens.live(String(sent.token));
      if (token && sent.action === 'delete') {
        tokens.revoke([token]);
      } else if (token) {
        token.scopes = splitScopes(String(sent.scopes));
      }
      return c.redirect(PATH, 303);
    });

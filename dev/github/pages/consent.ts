import {Hono} from 'hono';
import {html} from 'hono/html';
import type {Host, HostEnv} from '../host';
import {appWithId, splitScopes} from '../oauth/tokens';
import {flawIn} from '../oauth/webFlow';
import {allUsers} from '../world/roles';
import type {World} from '../world/world';
import {actionButton, page} from './layout';

const consentFields = (world: World) => html`
  <label
    >Account
    <select name="login">
      ${allUsers(world).map(({login}) => html`<option>${login}</option>`)}
    </select></label
  >
  <label
    ><input type="checkbox" name="withholdProject" /> Withhold project
    access</label
  >
  <label
    ><input type="checkbox" name="withholdOrg" /> Withhold organization
    access</label
  >
  ${actionButton('approve', 'Authorize')} ${actionButton('deny', 'Deny')}
`;

const consentIn = (form: Record<string, unknown>, asked: string[]) => ({
  login: typeof form.login === 'string' ? form.login : undefined,
  scopes: asked.filter(
    scope =>
      !(form.withholdProject && scope.endsWith('project')) &&
      !(form.withholdOrg && scope.endsWith(':org')),
  ),
});

export function consentPages({world, devices, webFlow}: Host) {
  const devicePage = (userCode = '', problem?: string) =>
    page(
      'Device activation',
      html`<form method="post">
        ${problem && html`<p role="alert">${problem}</p>`}
        <label
          >Code
          <input
            name="user_code"
            value="${userCode}"
            placeholder="XXXX-XXXX"
            autocomplete="off"
            required
        /></label>
        ${consentFields(world)} ${actionButton('expire', 'Let it expire')}
      </form>`,
    );
  const outcomePage = (title: string) =>
    page(title, html`<p>You can go back to the app.</p>`);

  return new Hono<HostEnv>()
    .get('/login/device', c => c.html(devicePage(devices.waiting()?.userCode)))
    .post('/login/device', c => {
      const form = c.get('logged').variables;
      const typed = String(form.user_code ?? '');
      const code = devices.waiting(typed);
      if (!code) {
        return c.html(
          devicePage(typed, 'No device is waiting with that code.'),
          422,
        );
      }
      if (form.action === 'deny') {
        devices.deny(typed);
        return c.html(outcomePage('Access denied'));
      }
      if (form.action === 'expire') {
        devices.expire(typed);
        return c.html(outcomePage('Code expired'));
      }
      devices.approve(typed, consentIn(form, code.scopes));
      return c.html(outcomePage('Device connected'));
    })
    .use('/login/oauth/authorize', async (c, next) => {
      const flaw = flawIn(c.req.query());
      return flaw
        ? c.html(
            page('Invalid request', html`<p role="alert">${flaw}</p>`),
            400,
          )
        : next();
    })
    .get('/login/oauth/authorize', c =>
      c.html(
        page(
          `Authorize ${appWithId(c.req.query('client_id'))?.title}`,
          html`<form method="post">
            <p>It asks for: ${splitScopes(c.req.query('scope')).join(', ')}</p>
            ${consentFields(world)}
          </form>`,
        ),
      ),
    )
    .post('/login/oauth/authorize', c => {
      const form = c.get('logged').variables;
      return c.redirect(
        webFlow.answer(
          c.req.url,
          form.action === 'deny'
            ? 'denied'
            : consentIn(form, splitScopes(c.req.query('scope'))),
        ),
      );
    });
}

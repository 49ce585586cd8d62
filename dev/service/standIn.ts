import {Hono, type Context} from 'hono';
import {cors} from 'hono/cors';
import * as v from 'valibot';
import {
  REFUSAL_STATUS,
  ROUTES,
  type RefusalCode,
  type Reply,
  type RouteName,
} from '../../src/api/automation/contract';
import type {AutomationLink} from '../../src/domain/automation';
import {fakeReceiptCheck} from '../billing/fakeReceiptCheck';
import type {GitHub} from '../github';
import {listenOnLoopback} from '../loopback';

type Handlers = {
  [Name in RouteName]: (body: unknown) => Promise<Reply<Name> | RefusalCode>;
};

const UNLINKED = {
  connected: false,
  authorizing: false,
  lastAppliedAt: undefined,
  recentEvents: [],
  problems: [],
  rules: [],
};

const refuse = (c: Context, error: RefusalCode) =>
  c.json({error, message: `Refused: ${error}.`}, REFUSAL_STATUS[error]);

/** The service's routes for one user, in memory and without a worker, for the app's tests. */
export function createServiceStandIn(github: GitHub, url: string) {
  const link: AutomationLink = {
    ...UNLINKED,
    serviceUserId: String(github.viewer.databaseId),
    entitlement: {automation: false},
  };
  const calls: RouteName[] = [];
  const refusals: Partial<Record<RouteName, RefusalCode>> = {};
  const consentQuery = new URLSearchParams({
    client_id: github.automationApp.clientId,
    redirect_uri: `${url}/connect/callback`,
    scope: 'repo project',
  });

  const handlers: Handlers = {
    getStatus: async () => link,
    getEntitlement: async () => link.entitlement,
    getRules: async () => link,
    cancelConnect: async () => Object.assign(link, {authorizing: false}),
    disconnect: async () => Object.assign(link, UNLINKED),
    putRules: async body =>
      link.connected
        ? Object.assign(link, v.parse(ROUTES.putRules.body, body))
        : 'not_connected',
    async redeemReceipt(body) {
      const {receipt} = v.parse(ROUTES.redeemReceipt.body, body);
      const expiresAt = (
        await fakeReceiptCheck(receipt)
      )?.expiresAt.toISOString();
      return expiresAt
        ? Object.assign(link.entitlement, {automation: true, expiresAt})
        : 'invalid_receipt';
    },
    async connect() {
      link.authorizing = link.entitlement.automation;
      return link.authorizing
        ? {authorizeUrl: `${github.url}/login/oauth/authorize?${consentQuery}`}
        : 'not_entitled';
    },
  };

  const isSignedIn = (c: Context) =>
    github
      .tokens({app: 'phone'})
      .filter(({expiresAt}) => (expiresAt ?? Infinity) > github.now())
      .some(
        token =>
          c.req.header('Authorization') === `Bearer ${token.accessToken}`,
      );

  const app = new Hono().use(cors()).get('/connect/callback', c => {
    if (link.authorizing && c.req.query('code')) {
      Object.assign(link, {connected: true, problems: []});
    }
    link.authorizing = false;
    return c.text('Close this page to return to Laneway.');
  });
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    const {method, path, reply} = ROUTES[name];
    app.on(method, path, async c => {
      calls.push(name);
      const refusal = isSignedIn(c) ? refusals[name] : 'unauthorized';
      const body = await c.req.json().catch(() => undefined);
      const answer = refusal ?? (await handlers[name](body));
      return typeof answer === 'string'
        ? refuse(c, answer)
        : c.json(v.parse(reply, answer));
    });
  }
  return {fetch: app.fetch, link, calls, refusals};
}

export async function startServiceStandIn(github: GitHub) {
  const {url, serve, stop} = await listenOnLoopback();
  const service = createServiceStandIn(github, url);
  serve(service.fetch);
  return {...service, url, stop};
}

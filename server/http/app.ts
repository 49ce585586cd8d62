import {vValidator} from '@hono/valibot-validator';
import {sql} from 'drizzle-orm';
import {Hono, type Context as RequestContext} from 'hono';
import {bodyLimit} from 'hono/body-limit';
import {cors} from 'hono/cors';
import {HTTPException} from 'hono/http-exception';
import {routePath} from 'hono/route';
import {secureHeaders} from 'hono/secure-headers';
import * as v from 'valibot';
import {
  REFUSAL_STATUS,
  ROUTES,
  type Reply,
} from '../../src/api/automation/contract';
import {
  beginAuthorization,
  CALLBACK_PATH,
  cancelAuthorization,
  finishAuthorization,
} from '../authorization';
import type {Context} from '../context';
import {disconnect} from '../disconnect';
import {entitlementOf, redeemReceipt} from '../entitlements';
import {Refusal} from '../refusal';
import {replaceRules, rulesOf} from '../rules';
import {statusOf} from '../status';
import {identifyCaller, type WithCaller} from './caller';
import {identifyAddress} from './clientAddress';
import {limitPerMinute} from './rateLimit';
import {resultPage} from './resultPage';

const MAX_BODY_BYTES = 64 * 1024;
const REQUESTS_PER_ADDRESS = 600;
const REQUESTS_PER_USER = 120;

const jsonBody = <Schema extends v.GenericSchema>(schema: Schema) =>
  vValidator('json', schema, result => {
    if (!result.success) {
      throw new Refusal('invalid_request', result.issues[0].message);
    }
  });

function refuse(c: RequestContext, {code, message, retryAfterMs}: Refusal) {
  if (retryAfterMs !== undefined) {
    c.header('Retry-After', String(Math.ceil(retryAfterMs / 1000)));
  }
  return c.json({error: code, message}, REFUSAL_STATUS[code]);
}

/** Whatever else goes wrong is a 503. A 401 would make the app drop its link. */
function toRefusal({log}: Context, error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof HTTPException && error.status === 400) {
    return new Refusal('invalid_request', error.message);
  }
  log.error({error}, 'A request failed');
  return new Refusal('unavailable', 'Try again in a moment.');
}

function callerRoutes(context: Context) {
  const {redeemReceipt: redeem, putRules} = ROUTES;
  const ruleList = async (userId: number): Promise<Reply<'getRules'>> => ({
    rules: await rulesOf(context, userId),
  });

  return new Hono<WithCaller>()
    .use('/v1/*', identifyCaller(context))
    .use(
      '/v1/*',
      limitPerMinute(REQUESTS_PER_USER, c => c.var.userId),
    )
    .get(ROUTES.getStatus.path, async c =>
      c.json(await statusOf(context, c.var.userId)),
    )
    .get(ROUTES.getEntitlement.path, async c =>
      c.json(await entitlementOf(context, c.var.userId)),
    )
    .post(redeem.path, jsonBody(redeem.body), async c => {
      await redeemReceipt(context, c.var.userId, c.req.valid('json').receipt);
      return c.json(await entitlementOf(context, c.var.userId));
    })
    .post(ROUTES.connect.path, async c =>
      c.json({authorizeUrl: await beginAuthorization(context, c.var.userId)}),
    )
    .post(ROUTES.cancelConnect.path, async c => {
      await cancelAuthorization(context, c.var.userId);
      return c.json(await statusOf(context, c.var.userId));
    })
    .post(ROUTES.disconnect.path, async c => {
      await disconnect(context, c.var.userId);
      return c.json(await statusOf(context, c.var.userId));
    })
    .get(ROUTES.getRules.path, async c => c.json(await ruleList(c.var.userId)))
    .put(putRules.path, jsonBody(putRules.body), async c => {
      await replaceRules(context, c.var.userId, c.req.valid('json').rules);
      return c.json(await ruleList(c.var.userId));
    });
}

export function createHttpApp(context: Context, trustedProxies: number) {
  return (
    new Hono()
      .use(async (c, next) => {
        const startedAt = performance.now();
        c.header('Cache-Control', 'no-store');
        await next();
        // The route and not the address, whose query holds a code and a state.
        context.log.info({
          method: c.req.method,
          route: routePath(c, -1),
          status: c.res.status,
          ms: Math.round(performance.now() - startedAt),
        });
      })
      .use(secureHeaders())
      // Any origin may call: the only credential is a bearer token, never a cookie.
      .use('/v1/*', cors({exposeHeaders: ['Retry-After'], maxAge: 3600}))
      .use(identifyAddress(trustedProxies))
      .use(limitPerMinute(REQUESTS_PER_ADDRESS, c => c.var.clientAddress))
      .use(
        bodyLimit({
          maxSize: MAX_BODY_BYTES,
          onError: c =>
            refuse(c, new Refusal('too_large', 'A request may hold 64 KB.')),
        }),
      )
      .get('/health', async c => {
        await context.db.execute(sql`select 1`);
        return c.json({ok: true});
      })
      .get(CALLBACK_PATH, async c => {
        try {
          await finishAuthorization(context, c.req.query());
          return c.html(
            resultPage('Automation is connected', 'Next, pick your projects.'),
          );
        } catch (error) {
          const {code, message} = toRefusal(context, error);
          return c.html(
            resultPage('Automation was not connected', message),
            REFUSAL_STATUS[code],
          );
        }
      })
      .route('/', callerRoutes(context))
      .notFound(c => refuse(c, new Refusal('not_found', 'No such route.')))
      .onError((error, c) => refuse(c, toRefusal(context, error)))
  );
}

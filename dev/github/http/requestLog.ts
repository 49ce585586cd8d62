import type {Context, MiddlewareHandler} from 'hono';
import {outlineOf} from '../graphql/documents';
import type {Host, HostEnv} from '../host';
import {isRecord, type LoggedRequest} from '../request';

/** Parameters from the address, and from a JSON or form body. */
export async function readParameters(
  c: Context,
): Promise<Record<string, unknown>> {
  const text = await c.req.text();
  try {
    return {...c.req.query(), ...JSON.parse(text)};
  } catch {
    return {...c.req.query(), ...Object.fromEntries(new URLSearchParams(text))};
  }
}

export const bearerOf = (c: Context) =>
  /^(?:bearer|token) +(\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1];

async function describeCall(c: Context) {
  const sent = await readParameters(c);
  if (!c.req.path.endsWith('/graphql') || typeof sent.query !== 'string') {
    return {
      operation: c.req.path,
      kind: 'http' as const,
      fields: [],
      query: '',
      variables: sent,
    };
  }
  return {
    ...outlineOf(
      sent.query,
      typeof sent.operationName === 'string' ? sent.operationName : undefined,
    ),
    query: sent.query,
    variables: isRecord(sent.variables) ? sent.variables : {},
  };
}

export function logRequests({
  requests,
  tokens,
  world,
}: Host): MiddlewareHandler<HostEnv> {
  let inFlight = 0;
  return async (c, next) => {
    const token = tokens.live(bearerOf(c));
    const logged: LoggedRequest = {
      ...(await describeCall(c)),
      method: c.req.method,
      path: c.req.path,
      url: c.req.url,
      headers: c.req.header(),
      body: await c.req.text(),
      login: token?.user.login,
      app: token?.app,
      points: 0,
      processing: 0,
      inFlight: ++inFlight,
      startedAt: Date.now(),
    };
    requests.push(logged);
    requests.splice(0, requests.length - world.settings.logSize);
    c.set('logged', logged);
    await next();
    c.res.headers.set('date', new Date(world.now()).toUTCString());
    inFlight--;
    logged.endedAt = Date.now();
    logged.status ??= c.res.status;
  };
}

import * as v from 'valibot';
import {Failure, type FailureKind} from '../../domain/failure';
import {safeAddress} from '../address';
import {sendAuthorized, type Credentials, type HttpReply} from '../http';
import {
  refusalBody,
  ROUTES,
  type Body,
  type Reply,
  type RouteName,
} from './contract';

const source = 'service';

function kindOf(status: number, isOurRefusal: boolean): FailureKind {
  if (status === 401) {
    return 'unauthorized';
  }
  if (status === 429) {
    return 'throttled';
  }
  return isOurRefusal && status < 500 ? 'rejected' : 'server';
}

function failureOf({status, body, header}: HttpReply): Failure {
  const refusal = v.is(refusalBody, body) ? body : undefined;
  const waitSeconds = Number(header('retry-after'));
  return new Failure(kindOf(status, Boolean(refusal)), refusal?.message, {
    source,
    code: refusal?.error,
    retryAt: waitSeconds ? Date.now() + waitSeconds * 1000 : undefined,
  });
}

export type AutomationClient = <Name extends RouteName>(
  name: Name,
  body?: Body<Name>,
) => Promise<Reply<Name>>;

interface ClientParts {
  serviceUrl: string;
  credentials: Credentials;
  signal?: AbortSignal;
}

export const createAutomationClient =
  ({serviceUrl, credentials, signal}: ClientParts): AutomationClient =>
  async (name, body) => {
    const route = ROUTES[name];
    const reply = await sendAuthorized(credentials, {
      method: route.method,
      url: safeAddress(serviceUrl) + route.path,
      body,
      signal,
      source,
    });
    const answer = v.safeParse(route.reply, reply.body);
    if (reply.status !== 200 || !answer.success) {
      throw failureOf(reply);
    }
    return answer.output;
  };

import type {MiddlewareHandler} from 'hono';
import {injectedError, INTERNAL_MESSAGE, toWire} from '../graphql/errors';
import type {Host, HostEnv} from '../host';
import type {Fault} from '../request';
import {partialFault} from './faults';
import {badGateway, proxyRefusal, secondaryLimit} from './replies';
import {STATUS_CODES} from 'node:http';

function faultyReply(fault: Exclude<Fault, 'drop'>) {
  if (fault === 'badGateway') {
    return badGateway();
  }
  if (fault === 'proxyRefusal') {
    return proxyRefusal();
  }
  if (fault === 'internal') {
    return Response.json({data: null, errors: [{message: INTERNAL_MESSAGE}]});
  }
  if (fault === 'secondaryLimit') {
    return secondaryLimit();
  }
  if ('retryAfter' in fault) {
    return secondaryLimit(fault.retryAfter);
  }
  if ('type' in fault) {
    return Response.json({errors: [toWire(injectedError(fault))]});
  }
  const {status, headers} = fault;
  const {
    body = {message: status === 401 ? 'Bad credentials' : STATUS_CODES[status]},
  } = fault;
  return typeof body === 'string'
    ? new Response(body, {
        status,
        headers: {'content-type': 'text/html', ...headers},
      })
    : Response.json(body, {status, headers});
}

export const injectFaults =
  ({faults, world}: Host): MiddlewareHandler<HostEnv> =>
  async (c, next) => {
    const logged = c.get('logged');
    const {rule, hold} = faults.take(logged);
    logged.fault = rule?.fault;
    const fault = partialFault(rule?.fault) ? undefined : rule?.fault;

    if (hold?.beforeApplying) {
      await hold.wait(logged);
    }
    if (!fault || rule?.afterApplying) {
      await next();
    }
    if (hold && !hold.beforeApplying) {
      await hold.wait(logged);
    }
    await world.clock.wait(world.settings.latency);

    if (fault === 'drop') {
      logged.status = 0;
      // Browsers silently resend a request whose connection closes before any byte.
      c.env.incoming.socket.end('HTTP/1.1 ');
      c.res = new Response();
    } else if (fault) {
      c.res = faultyReply(fault);
    }
  };

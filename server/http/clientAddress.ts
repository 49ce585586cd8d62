import {getConnInfo} from '@hono/node-server/conninfo';
import {createMiddleware} from 'hono/factory';
import ipaddr from 'ipaddr.js';

export interface WithAddress {
  Variables: {clientAddress: string};
}

/** An IPv6 client can use any address in its /64, so that counts as one. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const ip = ipaddr.process(address);
  return String(
    ip.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`) : ip,
  );
}

/** Each of our proxies appends the address it saw. What comes before is the client's own claim. */
export const identifyAddress = (trustedProxies: number) =>
  createMiddleware<WithAddress>(async (c, next) => {
    const peer = getConnInfo(c).remote.address ?? '';
    const hops = [...(c.req.header('X-Forwarded-For')?.split(',') ?? []), peer];
    c.set(
      'clientAddress',
      networkOf(hops.at(-1 - trustedProxies)?.trim() ?? peer),
    );
    await next();
  });

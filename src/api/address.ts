import {parse} from 'fast-uri';
import {isLoopback} from '../domain/address';
import {Failure} from '../domain/failure';

/** A configured address without its trailing slash, if a token may travel to it. */
export function safeAddress(address: string): string {
  const {scheme, host, port, path, userinfo, error} = parse(address.trim());
  const protocol = scheme?.toLowerCase();
  const name = host?.toLowerCase() ?? '';
  const isSafe = protocol === 'https' || isLoopback(address.trim());
  if (error || userinfo || !name || !isSafe) {
    throw new Failure(
      'rejected',
      `“${address}” must be an https address. Plain http works only on loopback.`,
    );
  }
  const authority = name.includes(':') ? `[${name}]` : name;
  const suffix = `${port ? `:${port}` : ''}${path ?? ''}`.replace(/\/+$/, '');
  return `${protocol}://${authority}${suffix}`;
}

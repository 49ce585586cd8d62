import uri from 'fast-uri';

interface WebAddress {
  scheme: 'http' | 'https';
  host: string;
  /** Scheme, host and port, comparable as a string. */
  origin: string;
  path: string;
}

const DEFAULT_PORTS = {http: 80, https: 443};

/** Parsers disagree on where the host ends in addresses that hold these. */
const AMBIGUOUS = /[\\\s]/;

/** The parts of an absolute http or https address that carries no login. */
export function parseWebAddress(text: string): WebAddress | undefined {
  const {scheme, userinfo, host, port, path, error} = uri.parse(text);
  const isWeb = scheme === 'http' || scheme === 'https';
  if (!isWeb || !host || userinfo || error || AMBIGUOUS.test(text)) {
    return undefined;
  }
  const origin = `${scheme}://${host}:${port || DEFAULT_PORTS[scheme]}`;
  return {scheme, host, origin, path: path || '/'};
}

/** The path of an address, if it is a page of the GitHub host in use. */
export function pathOnGitHub(text: string, githubUrl: string) {
  const address = parseWebAddress(text);
  const origin = address?.origin.replace('://www.', '://');
  return origin && origin === parseWebAddress(githubUrl)?.origin
    ? address?.path
    : undefined;
}

const LOOPBACK = /^(localhost|.+\.localhost|127(\.\d{1,3}){3}|::1)$/;

export const isLoopbackHost = (host: string): boolean =>
  LOOPBACK.test(host.toLowerCase());

export const isLoopback = (url: string): boolean =>
  isLoopbackHost(parseWebAddress(url)?.host ?? '');

/** A host's web address as people write it. On loopback, http goes without saying. */
export const hostLabel = (webUrl: string): string =>
  webUrl.replace(isLoopback(webUrl) ? 'http://' : 'https://', '');

function decoded(text: string): string {
  const spaced = text.replaceAll('+', ' ');
  try {
    return decodeURIComponent(spaced);
  } catch {
    // A chat app may have decoded it already, leaving a lone "%".
    return spaced;
  }
}

/** An address's query parameters, by name. */
export function queryOf(address: string): Map<string, string> {
  const query = /^[^?#]*\?([^#]*)/.exec(address)?.[1] ?? '';
  return new Map(
    query.split('&').map(pair => {
      const [name = '', ...value] = pair.split('=');
      return [decoded(name), decoded(value.join('='))];
    }),
  );
}

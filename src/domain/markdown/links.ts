import uri from 'fast-uri';
import {parseWebAddress} from '../address';
import {linkTargetOf} from '../links/linkTarget';
import type {Link, Origin} from './nodes';

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:/i;
const MAY_HAVE_SCREEN = /\/(?:issues|pull|projects)\/\d/i;

/** Where an address in a body leads. Only http, https and mailto lead anywhere. */
export function resolveLink(
  written: string | undefined,
  {githubUrl, repository}: Origin,
): Link | undefined {
  const href = written
    ?.trim()
    .replaceAll(' ', '%20')
    .replace(HAS_SCHEME, scheme => scheme.toLowerCase());
  if (!href || href.startsWith('#')) {
    return undefined;
  }
  if (href.startsWith('mailto:')) {
    return {url: href};
  }
  const page = `${githubUrl}/${repository ? `${repository}/issues/` : ''}`;
  const url = HAS_SCHEME.test(href) ? href : resolveAgainst(page, href);
  if (!parseWebAddress(url)) {
    return undefined;
  }
  const target = MAY_HAVE_SCREEN.test(url) && linkTargetOf(url, githubUrl);
  return target ? {url, target} : {url};
}

function resolveAgainst(page: string, href: string): string {
  try {
    return uri.resolve(page, href);
  } catch {
    // A malformed address is shown as plain text.
    return '';
  }
}

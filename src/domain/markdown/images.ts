import {parseWebAddress} from '../address';
import type {Work} from '../slices';
import {findElements, parseHtml} from './html';
import type {Picture} from './nodes';

/** An image in GitHub's own rendering of a body. */
export interface RenderedImage {
  address: string;
  /** The written address, where GitHub put its proxy in front of it. */
  proxied?: string;
}

export function* readRenderedImages(bodyHTML = ''): Work<RenderedImage[]> {
  const nodes = bodyHTML.includes('<img') ? yield* parseHtml(bodyHTML) : [];
  return findElements(nodes ?? [], 'img')
    .filter(({attributes}) => attributes.class !== 'emoji')
    .map(({attributes}) => ({
      address: attributes.src ?? '',
      proxied: attributes['data-canonical-src'],
    }));
}

function isServedByGitHub(url: string, githubUrl: string): boolean {
  const address = parseWebAddress(url);
  const github = parseWebAddress(githubUrl);
  if (!address || !github) {
    return false;
  }
  const domain =
    github.host === 'github.com' ? 'githubusercontent.com' : github.host;
  return (
    address.origin === github.origin ||
    (address.scheme === 'https' && address.host.endsWith(`.${domain}`))
  );
}

const ATTACHMENT_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/i;

/** A rendering can be of an older body, whose images stood in other places. */
const mayStandFor = (written: string, {address, proxied}: RenderedImage) =>
  proxied
    ? parseWebAddress(proxied)?.path === parseWebAddress(written)?.path
    : !ATTACHMENT_ID.test(address);

/**
 * The address to load an image from, if there is one that tells no third party
 * who is reading: GitHub's proxied or signed one, or one that GitHub serves.
 */
export function imageAddress(
  {source, position}: Pick<Picture, 'source' | 'position'>,
  rendered: RenderedImage[],
  githubUrl: string,
): string | undefined {
  if (!source) {
    return undefined;
  }
  const written = source.url;
  const proxy = rendered.find(({proxied}) => proxied === written);
  if (proxy && parseWebAddress(proxy.address)) {
    return proxy.address;
  }
  const id = ATTACHMENT_ID.exec(written)?.[0];
  const counterpart =
    rendered.find(({address}) =>
      id ? address.includes(id) : address === written,
    ) ??
    rendered
      .slice(position, position + 1)
      .find(image => mayStandFor(written, image));
  return [counterpart?.address, written].find(
    address => address && isServedByGitHub(address, githubUrl),
  );
}

import MarkdownIt from 'markdown-it';
import type {World} from '../world/world';
import {proxiedUrl, signedUrl} from './addresses';

const markdown = new MarkdownIt({html: true, linkify: true, breaks: true});
const {escapeHtml, unescapeAll} = markdown.utils;

const IMAGE_SOURCE = /(<img\b[^>]*?\s)src\s*=\s*("[^"]*"|'[^']*'|[^\s>]+)/gi;

function sourceAttributes(world: World, url: string) {
  const [, host = '', uuid] =
    /^(.*)\/user-attachments\/assets\/([\w-]+)$/.exec(url) ?? [];
  if (uuid && [world.origin, 'https://github.com'].includes(host)) {
    return `src="${signedUrl(world, uuid)}"`;
  }
  const isElsewhere =
    /^https?:\/\//i.test(url) && !url.startsWith(`${world.origin}/`);
  return isElsewhere
    ? `src="${proxiedUrl(world, url)}" data-canonical-src="${escapeHtml(url)}"`
    : `src="${escapeHtml(url)}"`;
}

/** HTML whose images are addressed as GitHub's are: uploads signed, all others proxied. */
export const renderBody = (world: World, body: string) =>
  markdown
    .render(body)
    .replace(/<!--.*?-->/gs, '')
    .replace(
      IMAGE_SOURCE,
      (_, opening: string, quoted: string) =>
        opening +
        sourceAttributes(
          world,
          unescapeAll(quoted.replace(/^["']|["']$/g, '')),
        ),
    )
    .trim();

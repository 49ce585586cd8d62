/** Mentions, references, emoji, addresses and math. GitHub finds these whatever backslashes say. */
const ACTIVE_WORD = /@\w|(?:#|gh-)\d|:[\w+-]+:|:\/\/|www\.|\$/i;

/** More backticks than the code has in a row. */
const fenceFor = (code: string, least: number) =>
  '`'.repeat(
    [...code.matchAll(/`+/g)].reduce(
      (most, [run]) => Math.max(most, run.length + 1),
      least,
    ),
  );

export function codeBlock(code: string, language = ''): string {
  const fence = fenceFor(code, 3);
  return `${fence}${language}\n${code}\n${fence}`;
}

function codeSpan(word: string): string {
  const fence = fenceFor(word, 1);
  return fence.length > 1 ? `${fence} ${word} ${fence}` : fence + word + fence;
}

/** One line of Markdown that shows the text as it is, and notifies nobody. */
export const escapeMarkdown = (text: string): string =>
  text
    .trim()
    .split(/\s+/)
    .map(word =>
      ACTIVE_WORD.test(word)
        ? codeSpan(word)
        : word.replace(/[\\`*_~^[\]<>&#|]/g, '\\$&'),
    )
    .join(' ')
    .replace(/^[-+]/, '\\$&')
    .replace(/^(\d+)([.)])(?= |$)/, '$1\\$2');

/** A draft has no address, so it is its title alone. */
export const markdownLink = ({title, url}: {title: string; url?: string}) =>
  url ? `[${escapeMarkdown(title)}](${url})` : escapeMarkdown(title);

/** A list under its heading, or nothing if it is empty. Both are Markdown already. */
export const markdownList = (
  heading: string,
  lines: readonly string[],
): string =>
  lines.length > 0
    ? `### ${heading}\n\n${lines.map(line => `- ${line}`).join('\n')}`
    : '';

export const joinBlocks = (blocks: readonly string[]): string =>
  blocks.filter(Boolean).join('\n\n');

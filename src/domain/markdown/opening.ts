import {textOf} from './nodes';
import {parseMarkdown} from './parse';

const OPENING_LENGTH = 600;

/** The first block that isn't a heading, as plain text. */
export function openingOf(body: string, githubUrl: string): string | undefined {
  const {blocks} = parseMarkdown(body, {githubUrl}, OPENING_LENGTH);
  return blocks
    .filter(block => block.type !== 'paragraph' || !block.headingLevel)
    .map(textOf)
    .find(Boolean);
}

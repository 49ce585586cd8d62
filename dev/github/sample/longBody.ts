import {EXPORT_LIMIT, NAMELESS_LINK, releasePlan, SPLIT_VIEW} from './bodies';
import {dice} from './dice';

const MOST_CHARACTERS = 65_536;

const PARTS = [
  releasePlan('https://example.com/orbit/queue.png'),
  EXPORT_LIMIT,
  NAMELESS_LINK,
  SPLIT_VIEW,
];

/** As long as GitHub allows, and dense with every kind of Markdown. */
export function longBody(seed: number): string {
  const {pick} = dice(seed);
  let body = '# The whole story';
  while (body.length < MOST_CHARACTERS) {
    body += `\n\n${pick(PARTS)}`;
  }
  return body.slice(0, MOST_CHARACTERS);
}

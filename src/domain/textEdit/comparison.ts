import {diffLines} from 'diff/lib/diff/line.js';
import {diffWordsWithSpace} from 'diff/lib/diff/word.js';
import {trimBody} from '../conversation';

/** Lines that both texts have, or that only one has. */
export interface Passage {
  side: 'both' | 'theirs' | 'mine';
  spans: {text: string; isMarked: boolean}[];
}

/** Texts that differ more than this are shown whole, since comparing them would be slow. */
const LIMIT = {maxEditLength: 200};

const plain = (side: Passage['side'], text: string): Passage => ({
  side,
  spans: [{text, isMarked: false}],
});

/** Marks the words that differ where one passage replaces another. */
function replacement(theirs: string, mine: string): Passage[] {
  const words = theirs && mine && diffWordsWithSpace(theirs, mine, LIMIT);
  if (!words) {
    return [plain('theirs', theirs), plain('mine', mine)].filter(
      ({spans}) => spans[0]?.text,
    );
  }
  const spansWithout = (other: 'added' | 'removed') =>
    words
      .filter(word => !word[other])
      .map(({value, added, removed}) => ({
        text: value,
        isMarked: added || removed,
      }));
  return [
    {side: 'theirs', spans: spansWithout('added')},
    {side: 'mine', spans: spansWithout('removed')},
  ];
}

/** Of a long stretch that both have, its first and last lines. */
function context(text: string): Passage[] {
  const lines = text.split('\n').filter(line => line.trim());
  const shown = lines.length > 3 ? [lines[0], '…', lines.at(-1)] : lines;
  return shown.length > 0 ? [plain('both', shown.join('\n'))] : [];
}

const asLines = (text: string) =>
  `${text.replaceAll('\r\n', '\n').trimEnd()}\n`;

export function compareTexts(theirs: string, mine: string): Passage[] {
  const changes = diffLines(asLines(theirs), asLines(mine), LIMIT);
  if (!changes) {
    return replacement(theirs, mine);
  }
  return changes.flatMap(({value, added, removed}, index) => {
    const next = changes[index + 1];
    if (removed) {
      return replacement(
        trimBody(value),
        next?.added ? trimBody(next.value) : '',
      );
    }
    if (added) {
      return changes[index - 1]?.removed
        ? []
        : replacement('', trimBody(value));
    }
    return context(value);
  });
}

import type {Content} from '../content';
import type {Reference} from '../content/reference';
import {fold} from '../text';
import {MAX_SEARCH_LENGTH} from './searchQuery';

/** The words that a match must all contain, in any order. */
export const searchWordsOf = (text: string): string[] =>
  fold(text.slice(0, MAX_SEARCH_LENGTH))
    .split(/[\s"]+/)
    .filter(Boolean);

export function hasWords(words: string[], ...texts: string[]): boolean {
  const text = fold(texts.join(' '));
  return words.every(word => text.includes(word));
}

/** What a cached item is found by. */
export const searchTextOf = ({title, repository, number}: Content): string =>
  fold(
    repository ? `${title}\n${repository.nameWithOwner}#${number}\n` : title,
  );

/** The word that only this reference's search text holds: #41 finds no #412. */
export const referenceWordOf = ({repository, number}: Reference): string =>
  `${repository ? `\n${fold(repository)}` : ''}#${number}\n`;

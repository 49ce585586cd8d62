import {lastOfEach} from '../lists';
import {fold} from '../text';

export type Sign = '@' | '#';

/** A mention or reference that is being typed. */
export interface CompletionPrefix {
  sign: Sign;
  query: string;
  /** Where its sign is in the text. */
  start: number;
}

export interface Completion {
  /** A login or a number. */
  value: string;
  /** The person's name or the title. */
  detail: string;
  avatarUrl?: string;
}

const MAX_QUERY = 40;
const PREFIX = /(?:^|[\s([{,;])([@#])([^\s@#.,;:!?()[\]{}"'`\\]*)$/;

export function prefixAt(
  text: string,
  cursor: number,
): CompletionPrefix | undefined {
  const before = text.slice(Math.max(0, cursor - MAX_QUERY - 2), cursor);
  const [, sign, query = ''] = PREFIX.exec(before) ?? [];
  return (sign === '@' || sign === '#') && query.length <= MAX_QUERY
    ? {sign, query, start: cursor - query.length - 1}
    : undefined;
}

/** Replaces the word that holds the stub, and puts the cursor behind a space. */
export function complete(
  text: string,
  {sign, query, start}: CompletionPrefix,
  value: string,
) {
  const head = `${text.slice(0, start)}${sign}${value} `;
  const tail = text.slice(start + 1 + query.length).replace(/^[\w-]* ?/, '');
  return {text: head + tail, cursor: head.length};
}

/** Those that match, each once, with matches at the start of the value first. */
export function rankCompletions(
  offers: Completion[],
  query: string,
): Completion[] {
  const wanted = fold(query);
  const distinct = lastOfEach(offers, ({value}) => value);
  return [
    ...new Set([
      ...distinct.filter(({value}) => fold(value) === wanted),
      ...distinct.filter(({value}) => fold(value).startsWith(wanted)),
      ...distinct.filter(({detail}) => fold(detail).includes(wanted)),
    ]),
  ];
}

/** Where typing left the cursor: before the text that both versions end with. */
export function cursorAfterEdit(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) {
    head += 1;
  }
  let tail = 0;
  while (
    head + tail < shorter &&
    before.at(-1 - tail) === after.at(-1 - tail)
  ) {
    tail += 1;
  }
  return after.length - tail;
}

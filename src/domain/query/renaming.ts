import {union} from '../lists';
import type {Mention} from './names';
import {asksForPresence, unaliased} from './qualifiers';
import {splitRange} from './ranges';
import {qualifierOf} from './subject';
import {quote, tokenize, type Term} from './tokens';

/** Gives the names to write in place of one. */
export type Rename = (written: string, mention: Mention) => string[];

const unchanged: Rename = written => [written];

const anyOf = (terms: string[]) =>
  terms.length > 1 ? `(${terms.join(' OR ')})` : terms.join('');

/** "owner/name", alone, before a number or in a link. */
const AROUND_REPOSITORY =
  /^((?:\w+:\/\/)?[^/]*[.:][^/]*\/)?([\w-]+\/[\w.-]+)([#/].*)?$/;

function renamedWord(word: string, rename: Rename): string[] {
  const [, before = '', text, after = ''] = AROUND_REPOSITORY.exec(word) ?? [];
  return text
    ? rename(text, {qualifier: 'repo', value: {text}, within: 'word'}).map(
        name => quote(before + name + after),
      )
    : [word];
}

/** Projects may now have different titles for the ends, and then each has a range. */
function renamedRange(qualifier: string, range: string, rename: Rename) {
  const {sign, ends} = splitRange(range);
  const isRange = sign !== '' || ends.length === 2;
  const names = ends.map(text =>
    isRange && !text.includes('*')
      ? rename(text, {qualifier, value: {text}, within: 'range'})
      : [text],
  );
  if (String(names) === String(ends)) {
    return [quote(range)];
  }
  const length = Math.max(...names.map(list => list.length));
  return Array.from(
    {length},
    (_, index) =>
      sign + names.map(list => quote(list[index] ?? list[0] ?? '')).join('..'),
  );
}

function renamedValue(qualifier: string, written: string, rename: Rename) {
  const isLogin = ['assignee', 'reviewers'].includes(unaliased(qualifier));
  if (isLogin && written.toLowerCase() === '@me') {
    return [written];
  }
  const text = isLogin ? written.replace(/^@/, '') : written;
  const names = rename(text, {qualifier, value: {text}});
  return String(names) === text
    ? renamedRange(qualifier, written, rename)
    : names.map(quote);
}

function renamedTerm({qualifier: written, values}: Term, rename: Rename) {
  if (!written) {
    return anyOf(values.flatMap(({text}) => renamedWord(text, rename)));
  }
  const qualifier = qualifierOf(written);
  const qualifiersFor = (name: string) =>
    rename(name, {qualifier: qualifierOf(name)}).map(qualifierOf);
  if (asksForPresence(qualifier)) {
    return anyOf(
      values.map(({text}) => {
        const names = qualifiersFor(text);
        return qualifier === 'no' && names.length > 1
          ? `(-has:${names.join(',')})`
          : `${qualifier}:${names.join(',')}`;
      }),
    );
  }
  const list = union(
    values.flatMap(({text}) => renamedValue(qualifier, text, rename)),
  ).join(',');
  return anyOf(qualifiersFor(written).map(name => `${name}:${list}`));
}

/** Terms without a new name stay as they were typed. */
export const renamedQuery = (query: string, rename: Rename): string =>
  tokenize(query).reduceRight((text, token) => {
    if (token.kind !== 'term') {
      return text;
    }
    const term = renamedTerm(token, rename);
    return term === renamedTerm(token, unchanged)
      ? text
      : text.slice(0, token.start) + term + text.slice(token.end);
  }, query);

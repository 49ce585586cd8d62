import {lastOfEach} from '../lists';
import type {Entry} from '../project';
import {fold, plainName} from '../text';
import {compile} from './compile';
import {CONTENT_SUBJECTS} from './contentSubjects';
import {isTooLong, parseQuery} from './parse';
import {asksForPresence, fieldQualifiers, subjectIn} from './qualifiers';
import {qualifierOf, type QueryContext} from './subject';
import {quote, tokenize} from './tokens';
import {byName} from './words';

export interface Suggestion {
  label: string;
  /** The whole query once the suggestion is taken. */
  query: string;
}

/** Where qualifiers and values are drawn from. */
interface Source extends QueryContext {
  entries: readonly Entry[];
}

const MAX_SUGGESTIONS = 12;
const EVERYDAY_QUALIFIERS = ['status', 'assignee', 'label'];
const OPTIONAL_PARTS = [
  'assignee',
  'label',
  'milestone',
  'type',
  'parent-issue',
];

function valuesFor(qualifier: string, source: Source): string[] {
  const {projects, entries} = source;
  if (qualifier === 'reviewers') {
    return valuesFor('assignee', source);
  }
  const subjects = new Set(projects.map(it => subjectIn(it, qualifier)));
  const values = asksForPresence(qualifier)
    ? [...OPTIONAL_PARTS, ...fieldQualifiers(projects)]
    : [...subjects].flatMap(subject => subject?.offer(entries) ?? []);
  return lastOfEach(values, fold);
}

function qualifiersFor({projects}: Source): string[] {
  const fields = fieldQualifiers(projects);
  return [
    ...new Set([
      ...fields.filter(name => name === 'status'),
      ...['assignee', 'label', 'is', 'no', 'has'],
      ...fields,
      ...CONTENT_SUBJECTS.keys(),
      'reviewers',
    ]),
  ];
}

/** The term that the query ends in, split at the start of its last value. */
function ending(query: string) {
  const last = tokenize(query).at(-1);
  if (last?.kind !== 'term' || last.end < query.length) {
    return {before: query, typed: '', taken: []};
  }
  const texts = last.values.map(({text}) => fold(text));
  return {
    before: query.slice(0, last.valueStart),
    qualifier: last.qualifier && qualifierOf(last.qualifier),
    typed: texts.at(-1) ?? '',
    taken: texts.slice(0, -1),
  };
}

const startingWith = (typed: string, values: string[]) =>
  values.filter(
    value =>
      fold(value).startsWith(typed) || plainName(value).startsWith(typed),
  );

/** Ways to go on from the end of a query. */
export function suggest(query: string, source: Source): Suggestion[] {
  if (isTooLong(query)) {
    return [];
  }
  const {before, qualifier, typed, taken} = ending(query);

  if (qualifier) {
    const values = valuesFor(qualifier, source).filter(
      value => fold(value).includes(typed) && !taken.includes(fold(value)),
    );
    return [...new Set([...startingWith(typed, values), ...values])]
      .slice(0, MAX_SUGGESTIONS)
      .map(label => ({label, query: `${before}${quote(label)} `}));
  }

  const qualifiers = startingWith(typed, qualifiersFor(source)).map(name => ({
    label: `${name}:`,
    query: `${before}${name}:`,
  }));
  const terms = (typed.length < 2 ? [] : EVERYDAY_QUALIFIERS).flatMap(name =>
    startingWith(typed, valuesFor(name, source))
      .map(value => `${name}:${quote(value)}`)
      .map(label => ({label, query: `${before}${label} `})),
  );
  return [...qualifiers, ...terms].slice(0, MAX_SUGGESTIONS);
}

const STARTS_A_RANGE = /^[<>@*\d-]|\.$|\.\./;
const ENDS_IN_A_DAY = /\d{4}-\d\d-\d\d$/;
/** "<@today-3" is whole already, though "<@today-30d" starts with it. */
const ENDS_IN_A_COUNT = /@today.*\d$/;

function findsNothing(query: string, source: Source): boolean {
  const parsed = parseQuery(query);
  const test = 'condition' in parsed && compile(parsed.condition, source).test;
  return test ? !source.entries.some(test) : false;
}

/** The query with an unfinished last value replaced by all that it could become. */
export function completeValue(query: string, source: Source): string {
  const {before, qualifier, typed} = ending(isTooLong(query) ? '' : query);
  const endings =
    qualifier && typed && !ENDS_IN_A_COUNT.test(typed)
      ? startingWith(typed, valuesFor(qualifier, source))
      : [];
  if (endings.length === 0 || endings.some(byName({text: typed}))) {
    return query;
  }
  const listed = before + endings.map(quote).join(',');
  return isTooLong(listed) ? before + quote(`${typed}*`) : listed;
}

/**
 * The query to run while its last term is still being typed, so that the list
 * narrows as letters come and doesn't go blank or complain in between.
 */
export function anticipate(query: string, source: Source): string {
  const {before, qualifier, typed} = ending(isTooLong(query) ? '' : query);
  const completed = completeValue(query, source);
  if (!typed || completed !== query) {
    return completed;
  }
  if (!qualifier) {
    const mayGoOn =
      typed === '.' || startingWith(typed, qualifiersFor(source)).length > 0;
    return mayGoOn && findsNothing(query, source) ? before : query;
  }

  const subjects = source.projects.flatMap(
    it => subjectIn(it, qualifier) ?? [],
  );
  const isUnfinished =
    subjects.length > 0 &&
    STARTS_A_RANGE.test(typed) &&
    !ENDS_IN_A_DAY.test(typed) &&
    !subjects.some(subject => subject.matching({text: typed}, source));
  return isUnfinished ? before : query;
}

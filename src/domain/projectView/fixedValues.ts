import type {Entry, Project} from '../project';
import {CONTENT_SUBJECTS} from '../query/contentSubjects';
import {fieldSubject} from '../query/fieldSubjects';
import {parseQuery, type Condition} from '../query/parse';
import {subjectIn} from '../query/qualifiers';
import type {Term, Value} from '../query/tokens';
import {sheetCondition} from './filtering';
import {fieldFor, type Filter, type ShownField} from './viewConfig';

const RANGE_OR_PATTERN = /^[<>]|\.\.|\*/;

const QUALIFIERS: Record<string, string> = {
  repository: 'repo',
  parent: 'parent-issue',
};

function requiredTerms(condition: Condition): Term[] {
  if (condition.isNegated) {
    return [];
  }
  if (condition.kind === 'term') {
    return [condition];
  }
  const {kind, parts} = condition;
  return kind === 'all' || parts.length === 1
    ? parts.flatMap(requiredTerms)
    : [];
}

/** The terms that name one value, which every match must then have. */
export function fixingTermsOf(filter: Filter, viewQuery = ''): Term[] {
  const typed = [viewQuery, filter.query]
    .map(query => parseQuery(query))
    .flatMap(parsed => ('condition' in parsed ? parsed.condition : []));
  return [sheetCondition(filter), ...typed]
    .flatMap(requiredTerms)
    .filter(
      ({values}) =>
        values.length === 1 &&
        values.every(it => it.isLiteral || !RANGE_OR_PATTERN.test(it.text)),
    );
}

function isAbout(term: Term, shown: ShownField, project: Project): boolean {
  const picked = term.fieldOf?.(project);
  const subject = picked
    ? fieldSubject(picked)
    : subjectIn(project, term.qualifier ?? '');
  const field = shown.by === 'field' && fieldFor(project, shown.field);
  return (
    subject !== undefined &&
    subject ===
      (field
        ? fieldSubject(field)
        : CONTENT_SUBJECTS.get(QUALIFIERS[shown.by] ?? shown.by))
  );
}

/** The values that the terms require of a field, as they were typed or picked. */
export const requiredValuesOf = (
  shown: ShownField,
  terms: readonly Term[],
  projects: readonly Project[],
): Value[] =>
  terms
    .filter(term => projects.some(project => isAbout(term, shown, project)))
    .flatMap(({values}) => values);

export const fixedValuesOf = (...args: Parameters<typeof requiredValuesOf>) =>
  requiredValuesOf(...args).map(({text}) => text);

/** A filter for one assignee or label also lets through items that have more. */
export function haveSeveral(
  entries: readonly Entry[],
  {by}: ShownField,
): boolean {
  const list = by === 'assignee' ? 'assignees' : by === 'label' && 'labels';
  return (
    list && entries.some(({content}) => content && content[list].length > 1)
  );
}

import {weakMemoize} from '../memo';
import type {Project, ProjectField} from '../project';
import {iterationFieldOf} from '../project/fields';
import {CONTENT_SUBJECTS} from './contentSubjects';
import {fieldSubject} from './fieldSubjects';
import {qualifierOf, type Subject} from './subject';
import {tokenize} from './tokens';

/** GitHub's column names work as qualifiers too. */
const ALIASES = new Map([
  ['assignees', 'assignee'],
  ['labels', 'label'],
  ['repository', 'repo'],
]);

/** Qualifiers about things that rows don't hold, so GitHub must be asked. */
export const REMOTE_QUALIFIERS = [
  'reviewers',
  'reviews',
  'linked-pull-requests',
  'sub-issues-progress',
  'tracks',
  'tracked-by',
];

export const asksForPresence = (qualifier: string): boolean =>
  qualifier === 'has' || qualifier === 'no';

/** All that a query uses, also after `has:` and `no:`. */
export const qualifiersIn = (query: string): string[] =>
  tokenize(query).flatMap(token => {
    if (token.kind !== 'term' || !token.qualifier) {
      return [];
    }
    const qualifier = qualifierOf(token.qualifier);
    return asksForPresence(qualifier)
      ? token.values.map(({text}) => qualifierOf(text))
      : qualifier;
  });

const fieldsByQualifier = weakMemoize(
  (fields: Project['fields']) =>
    new Map(fields.map(field => [qualifierOf(field.name), field])),
);

export const fieldIn = (
  project: Project,
  qualifier: string,
): ProjectField | undefined =>
  fieldsByQualifier(project.fields).get(qualifier) ??
  (qualifier === 'iteration' ? iterationFieldOf(project) : undefined);

export const unaliased = (qualifier: string): string =>
  ALIASES.get(qualifier) ?? qualifier;

/** A project's own field wins over a built-in qualifier, such as `type`. */
export function subjectIn(
  project: Project,
  qualifier: string,
): Subject | undefined {
  const field = fieldIn(project, qualifier);
  return field
    ? fieldSubject(field)
    : CONTENT_SUBJECTS.get(unaliased(qualifier));
}

export const fieldQualifiers = (projects: readonly Project[]): string[] => [
  ...new Set(
    projects.flatMap(({fields}) => [...fieldsByQualifier(fields).keys()]),
  ),
];

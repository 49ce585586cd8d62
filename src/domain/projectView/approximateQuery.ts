import type {ContentKind} from '../content';
import type {Project} from '../project';
import {quote} from '../query/tokens';
import {
  criterionFieldOf,
  criterionNoun,
  picksOf,
  type Criterion,
} from './criteria';
import type {Choice, Filter} from './viewConfig';

const TYPE_WORDS: Record<ContentKind, string> = {
  issue: 'issue',
  pull_request: 'pr',
  draft: 'draft',
};

const term = (qualifier: string, values: string[]) =>
  values.length > 0 ? `${qualifier}:${values.join(',')}` : '';

function criterionTerm(
  criterion: Criterion,
  choices: Choice[],
  project: Project,
) {
  const fieldName =
    criterionFieldOf(criterion, project)?.name ?? criterionNoun(criterion, []);
  const qualifier = fieldName.trim().toLowerCase().replace(/ /g, '-');
  if (choices.some(({keyword}) => keyword === 'none')) {
    return choices.length === 1 ? `no:${qualifier}` : '';
  }
  return term(
    qualifier,
    choices.map(({name, keyword}) => (keyword ? `@${keyword}` : quote(name))),
  );
}

/** A filter in GitHub's syntax. It only picks which rows load first, so it need not be exact. */
export const approximateQuery = (
  filter: Filter,
  project: Project,
  viewQuery = '',
): string =>
  [
    viewQuery.trim(),
    term(
      'is',
      filter.types.map(type => TYPE_WORDS[type]),
    ),
    term('is', filter.states),
    ...picksOf(filter).map(({criterion, choices}) =>
      criterionTerm(criterion, choices, project),
    ),
    filter.query.trim(),
  ]
    .filter(Boolean)
    .join(' ');

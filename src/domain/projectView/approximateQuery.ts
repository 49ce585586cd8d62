import type {ContentKind} from '../content';
import type {Project} from '../project';
import {quote} from '../query/tokens';
import {CRITERION_FIELDS} from './filtering';
import {CRITERIA, type Criterion, type Filter} from './viewConfig';

const TYPE_WORDS: Record<ContentKind, string> = {
  issue: 'issue',
  pull_request: 'pr',
  draft: 'draft',
};

const term = (qualifier: string, values: string[]) =>
  values.length > 0 ? `${qualifier}:${values.join(',')}` : '';

function criterionTerm(criterion: Criterion, filter: Filter, project: Project) {
  const choices = filter[criterion];
  const fieldName = CRITERION_FIELDS[criterion](project)?.name ?? criterion;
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
    ...CRITERIA.map(criterion => criterionTerm(criterion, filter, project)),
    filter.query.trim(),
  ]
    .filter(Boolean)
    .join(' ');

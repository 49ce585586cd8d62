import {union} from '../lists';
import {qualifierIn} from '../query/compile';
import type {NameSource} from '../query/names';
import {joinQueries} from '../query/parse';
import {completeValue} from '../query/suggestions';
import {compileFilter, type FilterContext} from './filtering';
import {withCurrentNames} from './renames';
import type {Filter} from './viewConfig';

/** A filter that finds what this one shows now, whatever becomes of the GitHub view that it began as. */
export function filterToSave(
  filter: Filter,
  source: FilterContext & NameSource,
): Filter {
  const {isTyped, query, ...picks} = filter;
  const {questions} = compileFilter(filter, source);
  const whole = {
    ...picks,
    query: joinQueries(
      source.viewQuery ?? '',
      isTyped ? completeValue(query, source) : query,
    ),
    githubQualifiers: union(questions.map(qualifierIn)),
  };
  return withCurrentNames({filter: whole}, source, 'forget').filter;
}

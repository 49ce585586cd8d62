import {
  idsByNameOf,
  namesNow,
  type Mention,
  type NameSource,
} from '../query/names';
import {asksForPresence} from '../query/qualifiers';
import {qualifierOf} from '../query/subject';
import {quote, tokenize, type Term} from '../query/tokens';
import {choosing, picksOf} from './criteria';
import type {Filter} from './viewConfig';

/** Gives the names to write in place of one. */
type Rename = (written: string, mention: Mention) => string[];

const unchanged: Rename = written => [written];

const anyOf = (terms: string[]) =>
  terms.length > 1 ? `(${terms.join(' OR ')})` : terms.join('');

function renamedTerm(
  {qualifier: written = '', values}: Term,
  rename: Rename,
): string {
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
  const list = values
    .flatMap(value => rename(value.text, {qualifier, value}))
    .map(quote)
    .join(',');
  return anyOf(qualifiersFor(written).map(name => `${name}:${list}`));
}

/** Terms without a new name stay as they were typed. */
const renamedQuery = (query: string, rename: Rename): string =>
  tokenize(query).reduceRight((text, token) => {
    if (token.kind !== 'term' || !token.qualifier) {
      return text;
    }
    const term = renamedTerm(token, rename);
    return term === renamedTerm(token, unchanged)
      ? text
      : text.slice(0, token.start) + term + text.slice(token.end);
  }, query);

function renamedFilter(filter: Filter, rename: Rename): Filter {
  const renamed = {...filter, query: renamedQuery(filter.query, rename)};
  for (const {criterion, choices} of picksOf(filter)) {
    const field = typeof criterion === 'object' ? criterion : {name: criterion};
    const qualifier = qualifierOf(field.name);
    const [name = field.name] = rename(field.name, {qualifier});
    const current = choices.flatMap(choice =>
      choice.id || choice.keyword
        ? choice
        : rename(choice.name, {
            qualifier,
            value: {text: choice.name, isLiteral: true},
          }).map(it => ({name: it})),
    );
    Object.assign(renamed, choosing(renamed, criterion, []));
    Object.assign(
      renamed,
      choosing(
        renamed,
        name === field.name ? criterion : {...field, name},
        current,
      ),
    );
  }
  return renamed;
}

/**
 * A filter goes by names, which GitHub lets people change. This gives it the
 * present ones, and notes the ids behind them for the next time. With nothing
 * to change, it returns the same object.
 */
export function withCurrentNames(filter: Filter, source: NameSource): Filter {
  const {idsByName: known = {}} = filter;
  const renamed = renamedFilter(filter, (written, mention) =>
    namesNow(written, mention, known, source),
  );
  const mentions: Mention[] = [];
  renamedFilter(renamed, (written, mention) => {
    mentions.push(mention);
    return [written];
  });
  const current = {...renamed, idsByName: idsByNameOf(mentions, known, source)};
  return JSON.stringify(current) ===
    JSON.stringify({...filter, idsByName: known})
    ? filter
    : current;
}

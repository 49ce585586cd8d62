import {tokenize, type Term} from './tokens';

const MAX_LENGTH = 1024;
const MAX_DEPTH = 20;

export type Condition =
  Term | {kind: 'all' | 'any'; isNegated?: boolean; parts: Condition[]};

export const allOf = (parts: Condition[]): Condition => ({kind: 'all', parts});
export const anyOf = (parts: Condition[]): Condition => ({kind: 'any', parts});

type Parsed = {condition: Condition} | {refusal: string};

export const isTooLong = (query: string): boolean =>
  Array.from(query.slice(0, 2 * MAX_LENGTH + 1)).length > MAX_LENGTH;

/** What is inside one pair of brackets: runs of conditions, with OR between. */
interface Level {
  alternatives: Condition[];
  run: Condition[];
}

function newLevel(): Level {
  const run: Condition[] = [];
  return {alternatives: [allOf(run)], run};
}

/**
 * AND binds tighter than OR. Open brackets close at the end, and stray closing
 * ones, dangling operators and empty values say nothing.
 */
export function parseQuery(query: string): Parsed {
  if (isTooLong(query)) {
    return {refusal: 'A search can have up to 1,024 characters.'};
  }
  const top = newLevel();
  const outer: Level[] = [];
  let level = top;

  for (const token of tokenize(query)) {
    if (token.kind === 'term') {
      level.run.push({...token, values: token.values.filter(({text}) => text)});
    } else if (token.kind === 'or') {
      level.run = [];
      level.alternatives.push(allOf(level.run));
    } else if (token.kind === 'close') {
      level = outer.pop() ?? top;
    } else if (token.kind === 'open') {
      if (outer.length === MAX_DEPTH) {
        return {refusal: `Brackets can nest up to ${MAX_DEPTH} levels deep.`};
      }
      const inner = newLevel();
      level.run.push({
        ...anyOf(inner.alternatives),
        isNegated: token.isNegated,
      });
      outer.push(level);
      level = inner;
    }
  }
  return {condition: anyOf(top.alternatives)};
}

/** One query that asks for what all of these do. */
export function joinQueries(...queries: string[]): string {
  const parts = queries.map(query => query.trim()).filter(Boolean);
  const needsBrackets = (query: string) =>
    parts.length > 1 && tokenize(query).some(({kind}) => kind === 'or');
  return parts
    .map(part => (needsBrackets(part) ? `(${part})` : part))
    .join(' ');
}

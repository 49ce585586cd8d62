/** A word, or a qualifier with its comma-separated values. */
export interface Term {
  key: string | null;
  values: string[];
  isNegated: boolean;
}

export type Test<Subject> = (subject: Subject) => boolean;

const QUOTED = `"[^"]*"|(?<![^\\s:,(-])'[^']*'`;
const TOKEN = new RegExp(`-?\\(|\\)|(?:${QUOTED}|[^\\s()])+`, 'g');
const VALUE = new RegExp(`(?:${QUOTED}|[^,])+`, 'g');

export const tokenize = (query: string): string[] => query.match(TOKEN) ?? [];

export const wordsOf = (text: string): string[] =>
  text.toLowerCase().match(/[\p{L}\p{N}_]+/gu) ?? [];

export function readTerm(token: string): Term {
  const [, minus, key, rest = ''] =
    /^(-(?=.))?(?:("[^"]+"|[^:"']+):)?(.*)$/s.exec(token.toLowerCase()) ?? [];
  const values = key ? (rest.match(VALUE) ?? []) : [rest];
  const unquote = (text: string) =>
    text.replace(/^'(.*)'$/, '$1').replaceAll('"', '');
  return {
    key: key ? unquote(key) : null,
    values: values.map(unquote),
    isNegated: Boolean(minus),
  };
}

export const negatedIf = <Subject>(
  isNegated: boolean,
  test: Test<Subject>,
): Test<Subject> => (isNegated ? subject => !test(subject) : test);

/** Builds a test from terms joined by spaces, AND, OR and parentheses. AND binds tighter. */
export function compile<Subject>(
  query: string,
  testFor: (term: Term) => Test<Subject>,
): Test<Subject> {
  const tokens = tokenize(query);
  const group = (): Test<Subject> => {
    let all: Test<Subject>[] = [];
    const alternatives = [all];
    for (
      let token = tokens.shift();
      token && token !== ')';
      token = tokens.shift()
    ) {
      if (token === 'OR') {
        all = [];
        alternatives.push(all);
      } else if (token === '(' || token === '-(') {
        all.push(negatedIf(token === '-(', group()));
      } else if (token !== 'AND') {
        const term = readTerm(token);
        all.push(negatedIf(term.isNegated, testFor(term)));
      }
    }
    return subject =>
      alternatives.some(tests => tests.every(test => test(subject)));
  };
  return group();
}

/** Reads `>a`, `<=a`, `a..b`, `*..b` or `a`, given how to measure one bound. */
export function rangeTest(
  text: string,
  measure: (bound: string) => number,
): Test<number> {
  const [from = '', to] = text.split('..');
  if (to !== undefined) {
    const least = from === '*' ? -Infinity : measure(from);
    const most = to === '*' ? Infinity : measure(to);
    return value => least <= value && value <= most;
  }
  const [, operator = '=', rest = ''] = /^([<>]=?)?(.*)$/s.exec(text) ?? [];
  const bound = measure(rest);
  return value =>
    (operator.includes('=') && value === bound) ||
    (operator.includes('<') && value < bound) ||
    (operator.includes('>') && value > bound);
}

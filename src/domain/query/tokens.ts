import type {Project, ProjectField} from '../project';
import {straighten} from '../text';

export interface Value {
  text: string;
  /** Picked and not typed, so `*`, `..` and `@` mean nothing special. */
  isLiteral?: boolean;
  /** The option or iteration that was picked. */
  id?: string;
}

/** `-label:a,b`, or plain text, which has no qualifier. */
export interface Term {
  kind: 'term';
  isNegated?: boolean;
  qualifier?: string;
  values: Value[];
  /** Finds the field, where the qualifier isn't its name. */
  fieldOf?(project: Project): ProjectField | undefined;
}

interface TermToken extends Term {
  /** Where the term starts in the query, after any minus. */
  start: number;
  /** Where the last value starts in the query. */
  valueStart: number;
  end: number;
}

type Token =
  | TermToken
  | {kind: 'open'; isNegated: boolean}
  | {kind: 'close' | 'and' | 'or'};

// An open quote runs to the end, and an apostrophe inside a word closes none.
const QUOTED = String.raw`"(?:\\["\\]|[^"])*"?|'(?:[^']|'(?=[^\s,.*)]))*'?`;
const OPERAND = String.raw`(?:[<>]=?(?: +(?=[\d@"']))?|\*)?(?:${QUOTED})?`;

const SPACE = /\s*/y;
const MINUS = /-/y;
// Not "12:30", "https://…" or "std::vector".
const QUALIFIER = /(?!\d+:)[^\s:()"'][^\s:()"]*(?:\([^\s:()]*\))?:(?!\/\/|:)/y;
const WORD = new RegExp(String.raw`${QUOTED}|[^\s()]*`, 'y');
// A range's dots may stand between spaces.
const RANGE_END = String.raw` *(?:\.{2,3}|…) *(?=[\d@*"']|$)(?:${QUOTED})?`;
const VALUE = new RegExp(String.raw`${OPERAND}(?:${RANGE_END}|[^\s,()])*`, 'y');
const COMMA = /,/y;
// People and keyboards put a space after a colon or a comma.
const SPACE_BEFORE_VALUE = / +(?![\s()]|(?:AND|OR)\b|[^\s"']*:|$)/y;
const QUOTED_PART = new RegExp(
  String.raw`(^[<>=* ]*|(?:\.\.|…) *)(${QUOTED})`,
  'g',
);

const unquote = (text: string) =>
  text.replace(QUOTED_PART, (_all, before: string, quoted: string) => {
    const mark = quoted.charAt(0);
    const inner = quoted.slice(1, quoted.endsWith(mark) ? -1 : undefined);
    return before + (mark === '"' ? inner.replace(/\\(["\\])/g, '$1') : inner);
  });

/** A value as it must be typed. */
export const quote = (value: string): string =>
  /[\s,:()"']|[<>=]$/.test(straighten(value))
    ? `"${value.replace(/["“”„«»\\]/g, '\\$&')}"`
    : value;

/** A term as it would be typed, without its minus. */
export const sourceOf = ({qualifier, values}: Term): string =>
  `${qualifier}:${values.map(({text}) => quote(text)).join(',')}`;

const isStructured = (token?: Token) =>
  token !== undefined && (token.kind !== 'term' || Boolean(token.qualifier));

/** "or" is a word in "save or discard", and an operator between qualifiers. */
function asOperator(token: Token, index: number, tokens: Token[]): Token {
  if (token.kind !== 'term' || token.qualifier || token.isNegated) {
    return token;
  }
  const word = token.values[0]?.text.toLowerCase();
  const isBare = token.end - token.valueStart === word?.length;
  return (word === 'and' || word === 'or') &&
    isBare &&
    (token.values[0]?.text === word.toUpperCase() ||
      (isStructured(tokens[index - 1]) && isStructured(tokens[index + 1])))
    ? {kind: word}
    : token;
}

/** Accepts any text, however unfinished. */
export function tokenize(query: string): Token[] {
  const text = straighten(query);
  const tokens: Token[] = [];
  let at = 0;

  function take(pattern: RegExp): string {
    pattern.lastIndex = at;
    const found = pattern.exec(text)?.[0] ?? '';
    at += found.length;
    return found;
  }

  function takeTerm(isNegated: boolean): TermToken {
    const start = at;
    const qualifier = take(QUALIFIER).slice(0, -1) || undefined;
    const values: Value[] = [];
    let valueStart: number;
    do {
      if (qualifier) {
        take(SPACE_BEFORE_VALUE);
      }
      valueStart = at;
      values.push({text: unquote(take(qualifier ? VALUE : WORD)).trim()});
    } while (qualifier && take(COMMA));
    return {
      kind: 'term',
      isNegated,
      qualifier,
      values,
      start,
      valueStart,
      end: at,
    };
  }

  for (take(SPACE); at < text.length; take(SPACE)) {
    const isNegated = take(MINUS) !== '';
    if (take(/\(/y)) {
      tokens.push({kind: 'open', isNegated});
    } else if (take(/\)/y)) {
      tokens.push({kind: 'close'});
    } else {
      tokens.push(takeTerm(isNegated));
    }
  }
  return tokens.map(asOperator);
}

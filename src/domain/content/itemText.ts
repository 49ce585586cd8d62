import {withCommas} from '../text';

export interface ItemText {
  title: string;
  body: string;
}

const MAX_TITLE_LENGTH = 256;
const MAX_BODY_LENGTH = 65_536;

const VISIBLE = /[^\s\u200b-\u200f\u2060]/;

/** A title is one line, whatever was pasted. */
export const cleanTitle = (title: string): string =>
  title
    .split(/[\r\n\u2028\u2029]+/)
    .map(line => line.trim())
    .filter(line => VISIBLE.test(line))
    .join(' ');

function excessIn(
  text: string,
  limit: number,
  what: string,
): string | undefined {
  // GitHub counts an emoji as one character, where `length` counts two.
  const excess = text.length > limit ? [...text].length - limit : 0;
  return excess > 0
    ? `${what} can have ${withCommas(limit)} characters. This has ${withCommas(excess)} more.`
    : undefined;
}

export function titleProblem(title: string): string | undefined {
  const clean = cleanTitle(title);
  return clean
    ? excessIn(clean, MAX_TITLE_LENGTH, 'A title')
    : 'A title is required.';
}

export const bodyProblem = (body: string, what = 'A description') =>
  excessIn(body, MAX_BODY_LENGTH, what);

const withPlainEnds = (body: string) => body.replaceAll('\r\n', '\n');

/** Text fields rewrite line endings by themselves, which is no edit. */
export const isSameBody = (a: string, b: string): boolean =>
  withPlainEnds(a) === withPlainEnds(b);

/** Whether a body is the original, perhaps with something added before or after it. */
export const extendsBody = (body: string, original: string): boolean =>
  original.trim() !== '' &&
  withPlainEnds(body).includes(withPlainEnds(original).trim());

export const isSameText = (a: ItemText, b: ItemText): boolean =>
  cleanTitle(a.title) === cleanTitle(b.title) && isSameBody(a.body, b.body);

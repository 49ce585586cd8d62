import type {Content} from '../content';
import {parseReference, refersTo} from '../content/reference';
import {weakMemoize} from '../memo';
import type {Entry, FieldValue, Project} from '../project';
import {textOf} from '../project/fieldValues';
import {fold, plainName} from '../text';
import {either, type QueryContext, type Test} from './subject';
import type {Value} from './tokens';

type TextTest = (folded: string) => boolean;

export const foldedTitle = weakMemoize(({title}: Content) =>
  fold(title).trim(),
);
export const foldedText = weakMemoize((value: FieldValue) =>
  fold(textOf(value) ?? '').trim(),
);

const textFieldsOf = weakMemoize(({fields}: Project) =>
  fields.filter(({type}) => type === 'text'),
);

/** The title and the text fields, a line each. */
export const searchableText = weakMemoize(({content, item, project}: Entry) =>
  textFieldsOf(project).reduce(
    (text, {id}) => {
      const value = item.fieldValues[id];
      return value ? `${text}\n${foldedText(value)}` : text;
    },
    content ? foldedTitle(content) : '',
  ),
);

/** The whole text must match. No regular expression, so stars can't backtrack. */
export function wholeText({text, isLiteral}: Value): TextTest {
  const wanted = fold(text).trim();
  const [first = '', ...middle] = wanted.split('*');
  const last = middle.pop();
  if (isLiteral || last === undefined) {
    return folded => folded === wanted;
  }
  const pieces = middle.filter(Boolean);
  return folded => {
    if (!folded.startsWith(first) || !folded.endsWith(last)) {
      return false;
    }
    let at = first.length;
    for (const piece of pieces) {
      const found = folded.indexOf(piece, at);
      if (found < 0) {
        return false;
      }
      at = found + piece.length;
    }
    return at <= folded.length - last.length;
  };
}

/** A typed name needs none of the emoji that adorn it. */
export function byName(value: Value): (name: string) => boolean {
  const matches = wholeText(value);
  return name =>
    matches(fold(name).trim()) ||
    (!value.isLiteral && matches(plainName(name)));
}

/**
 * Digits, Latin, Greek, Cyrillic and Armenian. Other scripts have no spaces, or
 * attach articles and particles, so a word may start anywhere in them.
 */
const joinsWord = (code: number) =>
  (code >= 0x61 && code <= 0x7a) ||
  (code >= 0x30 && code <= 0x39) ||
  (code >= 0xdf && code <= 0x58f);

function wordStart(text: string): TextTest {
  if (text.includes('*')) {
    return wholeText({text: `*${text}*`});
  }
  const wanted = fold(text);
  if (!joinsWord(wanted.charCodeAt(0))) {
    return folded => folded.includes(wanted);
  }
  return folded => {
    let at = folded.indexOf(wanted);
    while (at > 0 && joinsWord(folded.charCodeAt(at - 1))) {
      at = folded.indexOf(wanted, at + 1);
    }
    return at >= 0;
  };
}

const REPOSITORY = /^[\w-]+\/[\w.-]+$/;

function byReference(text: string, webUrl: string): Test | undefined {
  // Rows show "owner/name #12", which arrives as two words.
  if (REPOSITORY.test(text)) {
    const wanted = text.toLowerCase();
    return ({content}) =>
      content?.repository?.nameWithOwner.toLowerCase() === wanted;
  }
  const reference = parseReference(text, webUrl);
  return (
    reference &&
    (({content}) => content !== undefined && refersTo(reference, content))
  );
}

/** Plain text: the start of a word in the title or a text field, a number, or a repository. */
export function byWord(text: string, {webUrl}: QueryContext): Test {
  const isIn = wordStart(text.replace(/\*$/, ''));
  const inText: Test = entry => isIn(searchableText(entry));
  const isReferenced = byReference(text, webUrl);
  return isReferenced ? either(isReferenced, inText) : inText;
}

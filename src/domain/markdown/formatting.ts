import {codeBlock} from './writing';

/** A field's text, and what is selected in it. */
export interface SelectedText {
  text: string;
  start: number;
  end: number;
}

export type Format = (selected: SelectedText) => SelectedText;

/** Replaces a stretch with three parts, and selects the middle one. */
const replace = (
  {text, start, end}: SelectedText,
  before: string,
  middle: string,
  after = '',
): SelectedText => ({
  text: text.slice(0, start) + before + middle + after + text.slice(end),
  start: start + before.length,
  end: start + before.length + middle.length,
});

const selectionOf = ({text, start, end}: SelectedText) =>
  text.slice(start, end);

/** Marks don't work beside a space, which a double tap often selects too. */
function trimmed(selected: SelectedText): SelectedText {
  const inner = selectionOf(selected);
  const start = selected.end - inner.trimStart().length;
  return {...selected, start, end: start + inner.trim().length};
}

/** Puts a mark around the selection, or takes it away. */
const inline =
  (mark: string): Format =>
  given => {
    const selected = trimmed(given);
    const {text, start, end} = selected;
    const inner = selectionOf(selected);
    return text.endsWith(mark, start) && text.startsWith(mark, end)
      ? replace(
          {text, start: start - mark.length, end: end + mark.length},
          '',
          inner,
        )
      : replace(selected, mark, inner, mark);
  };

function wholeLines({text, start, end}: SelectedText): SelectedText {
  const lineEnd = text.indexOf('\n', Math.max(start, end - 1));
  return {
    text,
    start: text.slice(0, start).lastIndexOf('\n') + 1,
    end: lineEnd < 0 ? text.length : lineEnd,
  };
}

const LIST_MARK = /^(?:[-*+] \[[ xX]\]|[-*+]|\d+\.) /;
const HEADING_MARK = /^#{1,6} /;
const QUOTE_MARK = /^> ?/;

/** Starts each selected line with a mark, in place of a `rival`. Lines that all have it lose it. */
const perLine =
  (markAt: (index: number) => string, own: RegExp, rival = own): Format =>
  selected => {
    const block = wholeLines(selected);
    const lines = selectionOf(block).split('\n');
    const isSkipped = (line: string) => lines.length > 1 && !line.trim();
    const isSet = lines.every(
      line => isSkipped(line) || own.test(line.trimStart()),
    );
    let index = 0;
    const marked = lines
      .map(line => {
        const words = line.trimStart();
        const indent = line.slice(0, line.length - words.length);
        return isSkipped(line)
          ? line
          : indent + (isSet ? '' : markAt(index++)) + words.replace(rival, '');
      })
      .join('\n');
    return selected.start === selected.end
      ? replace(block, marked, '')
      : replace(block, '', marked);
  };

function code(selected: SelectedText): SelectedText {
  if (!selectionOf(trimmed(selected)).includes('\n')) {
    return inline('`')(selected);
  }
  const block = wholeLines(selected);
  return replace(block, codeBlock(selectionOf(block)), '');
}

/** Leaves the cursor in the part that is still to be typed. */
function link(given: SelectedText): SelectedText {
  const selected = trimmed(given);
  const inner = selectionOf(selected);
  return !inner || /^https?:\/\/\S+$/.test(inner)
    ? replace(selected, '[', '', `](${inner || 'url'})`)
    : replace(selected, `[${inner}](`, 'url', ')');
}

export const FORMATS = {
  heading: perLine(() => '### ', HEADING_MARK),
  bold: inline('**'),
  italic: inline('_'),
  code,
  link,
  bullets: perLine(() => '- ', /^[-*+] (?!\[[ xX]\] )/, LIST_MARK),
  numbers: perLine(index => `${index + 1}. `, /^\d+\. /, LIST_MARK),
  tasks: perLine(() => '- [ ] ', /^[-*+] \[[ xX]\] /, LIST_MARK),
  quote: perLine(() => '> ', QUOTE_MARK),
} satisfies Record<string, Format>;

import emojiByName from 'markdown-it-emoji/lib/data/full.mjs';
import type {Marks, Origin} from './nodes';
import {findShorthands, shorthandOf} from './shorthands';

export interface Run {
  content: string;
  marks: Marks;
}

/**
 * Only the plug-in's table is used. Its matcher tries 1,900 names at every
 * character, which takes seconds for a long body on an engine without a JIT.
 */
export const withEmoji = (text: string): string =>
  text.replace(/:([\w+-]{1,50}):/g, (written, name: string) =>
    Object.hasOwn(emojiByName, name) ? String(emojiByName[name]) : written,
  );

const PLAIN_FORMS = '0123456789+-=()n ';
const SCRIPT_FORMS = {sub: '₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₙ ', sup: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ⁿ '};

/** Native text can't leave its baseline, but these characters sit off it. */
function inScriptForms(text: string, script: 'sub' | 'sup') {
  const forms = Array.from(
    text,
    character => SCRIPT_FORMS[script][PLAIN_FORMS.indexOf(character)],
  );
  return forms.every(Boolean) ? forms.join('') : undefined;
}

function linkShorthands(text: string, marks: Marks, origin: Origin): Run[] {
  const runs: Run[] = [];
  let done = 0;
  for (const {start, end, label, link} of findShorthands(text, origin)) {
    runs.push(
      {content: text.slice(done, start), marks},
      {content: label, marks: {...marks, link}},
    );
    done = end;
  }
  return [...runs, {content: text.slice(done), marks}];
}

/** Applies what GitHub adds to text after Markdown: emoji, mentions, references. */
export function readProse(text: string, marks: Marks, origin: Origin): Run[] {
  const scripted = marks.script && inScriptForms(text, marks.script);
  if (scripted) {
    return [{content: scripted, marks: {...marks, script: undefined}}];
  }
  if (marks.code) {
    return [{content: text, marks}];
  }
  if (marks.link) {
    const isPasted = text === marks.link.url;
    return [
      {
        content: isPasted ? shorthandOf(marks.link, origin) : withEmoji(text),
        marks,
      },
    ];
  }
  return linkShorthands(withEmoji(text), marks, origin);
}

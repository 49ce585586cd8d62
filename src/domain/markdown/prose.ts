import emojiByName from 'markdown-it-emoji/lib/data/full.mjs';
import {parseReference} from '../content/reference';
import {resolveLink} from './links';
import type {Link, Marks, Origin} from './nodes';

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

const MENTION = /@[a-z\d][\w-]{0,38}(?:\/[\w-]{1,100})?(?![\w/@-])/;
const ISSUE = /(?:(?:[\w-]{1,39}\/[\w.-]{1,100})?#|gh-)\d{1,10}\b/;
const WEBSITE = /www\.[\w-][^\s<]*[^\s<?!.,:;*_~)'"]/;
const SHORTHAND = new RegExp(
  `(^|[^\\w/@.-])(${MENTION.source}|${ISSUE.source}|${WEBSITE.source})`,
  'gi',
);
const MAY_HOLD_SHORTHAND = /[@#]|gh-|www\./i;

function shorthandLink(word: string, origin: Origin): Link | undefined {
  if (word.startsWith('@')) {
    const [name, team] = word.slice(1).split('/');
    const path = team ? `orgs/${name}/teams/${team}` : name;
    return {url: `${origin.githubUrl}/${path}`};
  }
  if (/^www\./i.test(word)) {
    return resolveLink(`https://${word}`, origin);
  }
  const {repository = origin.repository, number} =
    parseReference(word, origin.githubUrl) ?? {};
  return repository && number
    ? {
        url: `${origin.githubUrl}/${repository}/issues/${number}`,
        reference: {repository, number},
      }
    : undefined;
}

function linkShorthands(text: string, marks: Marks, origin: Origin): Run[] {
  const runs: Run[] = [];
  let done = 0;
  for (const match of text.matchAll(SHORTHAND)) {
    const [, before = '', word = ''] = match;
    const link = shorthandLink(word, origin);
    if (link) {
      const start = match.index + before.length;
      runs.push(
        {content: text.slice(done, start), marks},
        {content: word, marks: {...marks, link}},
      );
      done = start + word.length;
    }
  }
  return [...runs, {content: text.slice(done), marks}];
}

/** A pasted link to an issue reads as "#12", as on GitHub. */
function linkText(text: string, {url, reference}: Link, origin: Origin) {
  if (text !== url) {
    return withEmoji(text);
  }
  if (!reference) {
    return text;
  }
  const isNear = reference.repository === origin.repository;
  return `${isNear ? '' : reference.repository}#${reference.number}`;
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
    return [{content: linkText(text, marks.link, origin), marks}];
  }
  return MAY_HOLD_SHORTHAND.test(text)
    ? linkShorthands(withEmoji(text), marks, origin)
    : [{content: withEmoji(text), marks}];
}

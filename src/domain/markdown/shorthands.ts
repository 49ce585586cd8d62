import {pathOnGitHub} from '../address';
import {parseReference} from '../content/reference';
import {shortCommit} from '../review';
import {autolinkLength} from './autolinks';
import {markdownIt} from './dialect';
import {resolveLink} from './links';
import type {Link, Origin} from './nodes';

const MENTION = /@[a-z\d][\w-]{0,38}(?:\/[\w-]{1,100})?(?![\w/@-])/;
const ISSUE = /(?:(?:[\w-]{1,39}\/[\w.-]{1,100})?#|gh-)\d{1,10}\b/;
const WEBSITE = /www\.[\w-][^\s<]*/;
/** At the lengths that Git prints. */
const COMMIT =
  /(?:[\w-]{1,39}\/[\w.-]{1,100}@)?(?:[a-f\d]{40}|[a-f\d]{7,12})(?![\w/@-]|\.\w)/;
const EMAIL = /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)*\.[\w-]*[a-z](?!\.?[\w-])/;
const SHORTHAND = new RegExp(
  `(?:^|[^\\w.+-])(${EMAIL.source})|(?:^|[^\\w/@.-])(${MENTION.source}|${ISSUE.source}|${WEBSITE.source})|(?:^|[\\s([])(${COMMIT.source})`,
  'gi',
);
const MAY_HOLD_SHORTHAND = /[@#]|gh-|www\.|[a-f\d]{7}/i;
const COMMIT_PATH = /^\/([\w-]+\/[\w.-]+)\/commit\/([a-f\d]{7,40})$/;

interface Reading {
  link?: Link;
  /** How much of the word is linked, and what shows for it, if not the whole word. */
  length?: number;
  label?: string;
}

const commitLabel = (repository: string, hash: string, origin: Origin) =>
  `${repository === origin.repository ? '' : `${repository}@`}${shortCommit(hash)}`;

/** GitHub links a hash that exists. Here, one that can't be a number or a word. */
function readCommit(word: string, origin: Origin): Reading {
  const [hash = '', repository = origin.repository] = word.split('@').reverse();
  return repository && /\d/.test(hash) && /[a-f]/.test(hash)
    ? {
        link: {url: `${origin.githubUrl}/${repository}/commit/${hash}`},
        label: commitLabel(repository, hash, origin),
      }
    : {};
}

function readWord(word: string, origin: Origin): Reading {
  if (word.startsWith('@')) {
    const [name, team] = word.slice(1).split('/');
    const path = team ? `orgs/${name}/teams/${team}` : name;
    return {link: {url: `${origin.githubUrl}/${path}`}};
  }
  if (/^www\./i.test(word)) {
    const length = autolinkLength(word);
    const url = markdownIt.normalizeLink(`https://${word.slice(0, length)}`);
    return {link: resolveLink(url, origin), length};
  }
  const {repository = origin.repository, number} =
    parseReference(word, origin.githubUrl) ?? {};
  const url = `${origin.githubUrl}/${repository}/issues/${number}`;
  return repository && number
    ? {link: {url, target: {kind: 'item', repository, number}}}
    : {};
}

/** The mentions, issues, commits, sites and mail addresses that GitHub links in plain text. */
export function findShorthands(text: string, origin: Origin) {
  const matches = MAY_HOLD_SHORTHAND.test(text) ? text.matchAll(SHORTHAND) : [];
  return [...matches].flatMap(match => {
    const [whole, email, other, commit] = match;
    const word = email ?? other ?? commit ?? '';
    const reading: Reading = email
      ? {link: {url: `mailto:${email}`}}
      : (commit ? readCommit : readWord)(word, origin);
    const {link, length = word.length, label = word.slice(0, length)} = reading;
    const start = match.index + whole.length - word.length;
    return link ? {start, end: start + length, label, link} : [];
  });
}

/** A pasted link to an issue reads as "#12", and one to a commit as its hash. */
export function shorthandOf({url, target}: Link, origin: Origin): string {
  if (target && target.kind !== 'project') {
    const isNear = target.repository === origin.repository;
    return `${isNear ? '' : target.repository}#${target.number}`;
  }
  const path = url.includes('/commit/') && pathOnGitHub(url, origin.githubUrl);
  const [, repository, hash] = COMMIT_PATH.exec(path || '') ?? [];
  return repository && hash ? commitLabel(repository, hash, origin) : url;
}

import hljs from 'highlight.js/lib/core';
import bash from 'highlight.js/lib/languages/bash';
import cpp from 'highlight.js/lib/languages/cpp';
import csharp from 'highlight.js/lib/languages/csharp';
import css from 'highlight.js/lib/languages/css';
import diff from 'highlight.js/lib/languages/diff';
import go from 'highlight.js/lib/languages/go';
import ini from 'highlight.js/lib/languages/ini';
import java from 'highlight.js/lib/languages/java';
import json from 'highlight.js/lib/languages/json';
import kotlin from 'highlight.js/lib/languages/kotlin';
import php from 'highlight.js/lib/languages/php';
import python from 'highlight.js/lib/languages/python';
import ruby from 'highlight.js/lib/languages/ruby';
import rust from 'highlight.js/lib/languages/rust';
import sql from 'highlight.js/lib/languages/sql';
import swift from 'highlight.js/lib/languages/swift';
import typescript from 'highlight.js/lib/languages/typescript';
import xml from 'highlight.js/lib/languages/xml';
import yaml from 'highlight.js/lib/languages/yaml';
import {parseHtml, type HtmlNode} from './html';

Object.entries({
  bash,
  cpp,
  csharp,
  css,
  diff,
  go,
  ini,
  java,
  json,
  kotlin,
  php,
  python,
  ruby,
  rust,
  sql,
  swift,
  typescript,
  xml,
  yaml,
}).forEach(([name, grammar]) => hljs.registerLanguage(name, grammar));

// A superset's grammar reads these well, and each grammar adds to the bundle.
Object.entries({
  typescript: ['javascript', 'js', 'jsx', 'mjs', 'cjs'],
  cpp: ['c', 'h'],
  bash: ['shell', 'console'],
}).forEach(([languageName, aliases]) =>
  hljs.registerAliases(aliases, {languageName}),
);

const SCOPES = {
  keyword: 'keyword selector-tag name section',
  string: 'string regexp addition',
  value: 'number literal type built_in symbol',
  name: 'title attr attribute variable selector-class selector-id',
  comment: 'comment meta',
  removed: 'deletion',
};
export type CodeRole = keyof typeof SCOPES;

const ROLE_BY_CLASS = new Map(
  (Object.keys(SCOPES) as CodeRole[]).flatMap(role =>
    SCOPES[role].split(' ').map(scope => [`hljs-${scope}`, role]),
  ),
);

export interface CodeRun {
  text: string;
  role?: CodeRole;
}

// Grammars slow down sharply on pasted logs and minified files.
const MAX_LENGTH = 8_000;
const MAX_LINE_LENGTH = 300;

export const canHighlight = (code: string, language: string): boolean =>
  code.length <= MAX_LENGTH &&
  hljs.getLanguage(language) !== undefined &&
  code.split('\n').every(line => line.length <= MAX_LINE_LENGTH);

function runsOf(node: HtmlNode, role?: CodeRole): CodeRun[] {
  if (typeof node === 'string') {
    return [{text: node, role}];
  }
  const [scope = ''] = node.attributes.class?.split(' ') ?? [];
  const inner = ROLE_BY_CLASS.get(scope) ?? role;
  return node.children.flatMap(child => runsOf(child, inner));
}

export function highlight(code: string, language: string): CodeRun[] {
  const nodes = canHighlight(code, language)
    ? parseHtml(hljs.highlight(code, {language, ignoreIllegals: true}).value)
    : undefined;
  return (nodes ?? [code]).flatMap(node => runsOf(node));
}

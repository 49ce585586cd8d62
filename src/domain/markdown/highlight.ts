import bash from 'refractor/bash';
import c from 'refractor/c';
import {refractor} from 'refractor/core';
import cpp from 'refractor/cpp';
import csharp from 'refractor/csharp';
import css from 'refractor/css';
import dart from 'refractor/dart';
import diff from 'refractor/diff';
import docker from 'refractor/docker';
import go from 'refractor/go';
import graphql from 'refractor/graphql';
import java from 'refractor/java';
import json from 'refractor/json';
import jsx from 'refractor/jsx';
import kotlin from 'refractor/kotlin';
import objectivec from 'refractor/objectivec';
import php from 'refractor/php';
import python from 'refractor/python';
import ruby from 'refractor/ruby';
import rust from 'refractor/rust';
import sql from 'refractor/sql';
import swift from 'refractor/swift';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';
import yaml from 'refractor/yaml';

// Each brings the grammars it builds on: HTML, JavaScript, TypeScript.
const GRAMMARS = [
  bash,
  c,
  cpp,
  csharp,
  css,
  dart,
  diff,
  docker,
  go,
  graphql,
  java,
  json,
  jsx,
  kotlin,
  objectivec,
  php,
  python,
  ruby,
  rust,
  sql,
  swift,
  toml,
  tsx,
  yaml,
];
GRAMMARS.forEach(grammar => refractor.register(grammar));
refractor.alias({
  bash: ['zsh', 'console'],
  cpp: ['c++'],
  csharp: ['c#'],
  diff: ['patch'],
  go: ['golang'],
  json: ['jsonc', 'json5'],
  rust: ['rs'],
});

const TOKEN_TYPES = {
  keyword: 'keyword tag selector atrule directive',
  string: 'string char regex attr-value inserted',
  value: 'number boolean constant class-name builtin symbol',
  name: 'function function-definition property attr-name variable key',
  comment: 'comment coord',
  removed: 'deleted',
};
export type CodeRole = keyof typeof TOKEN_TYPES;

const ROLE_BY_TYPE = new Map(
  (Object.keys(TOKEN_TYPES) as CodeRole[]).flatMap(role =>
    TOKEN_TYPES[role].split(' ').map(type => [type, role]),
  ),
);

interface CodeRun {
  text: string;
  role?: CodeRole;
}

// Grammars slow down sharply on pasted logs and minified files.
const MAX_LENGTH = 8_000;
const MAX_LINE_LENGTH = 300;

const LANGUAGES = new Set(refractor.listLanguages());

export const canHighlight = (code: string, language: string): boolean =>
  code.length <= MAX_LENGTH &&
  LANGUAGES.has(language) &&
  code.split('\n').every(line => line.length <= MAX_LINE_LENGTH);

type Token = ReturnType<typeof refractor.highlight>['children'][number];

function runsOf(token: Token, role?: CodeRole): CodeRun[] {
  if (token.type !== 'element') {
    return token.type === 'text' ? [{text: token.value, role}] : [];
  }
  const own = String(token.properties.className)
    .split(',')
    .map(type => ROLE_BY_TYPE.get(type))
    .find(Boolean);
  return token.children.flatMap(child => runsOf(child, own ?? role));
}

export const highlight = (code: string, language: string): CodeRun[] =>
  canHighlight(code, language)
    ? refractor
        .highlight(code, language)
        .children.flatMap(token => runsOf(token))
    : [{text: code}];

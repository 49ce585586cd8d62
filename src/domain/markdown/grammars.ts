import type {TokenStream} from 'prismjs';
import Prism from 'prismjs/components/prism-core';
import bash from 'refractor/bash';
import c from 'refractor/c';
import type {Syntax} from 'refractor/core';
import cpp from 'refractor/cpp';
import csharp from 'refractor/csharp';
import css from 'refractor/css';
import dart from 'refractor/dart';
import diff from 'refractor/diff';
import docker from 'refractor/docker';
import go from 'refractor/go';
import graphql from 'refractor/graphql';
import java from 'refractor/java';
import javascript from 'refractor/javascript';
import json from 'refractor/json';
import jsx from 'refractor/jsx';
import kotlin from 'refractor/kotlin';
import markup from 'refractor/markup';
import objectivec from 'refractor/objectivec';
import php from 'refractor/php';
import python from 'refractor/python';
import ruby from 'refractor/ruby';
import rust from 'refractor/rust';
import sql from 'refractor/sql';
import swift from 'refractor/swift';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';
import typescript from 'refractor/typescript';
import yaml from 'refractor/yaml';

/** With their other names, as fences and file endings give them. */
const GRAMMARS: [Syntax, string?][] = [
  [bash, 'sh shell zsh console'],
  [c, 'h'],
  [cpp, 'c++ cc cxx hpp'],
  [csharp, 'c# cs dotnet'],
  [css],
  [dart],
  [diff, 'patch'],
  [docker, 'dockerfile'],
  [go, 'golang'],
  [graphql, 'gql'],
  [java],
  [javascript, 'js mjs cjs'],
  [json, 'jsonc json5 webmanifest'],
  [jsx],
  [kotlin, 'kt kts'],
  [markup, 'html xml svg plist vue mathml ssml atom rss'],
  [objectivec, 'objc m mm'],
  [php],
  [python, 'py'],
  [ruby, 'rb gemfile podfile'],
  [rust, 'rs'],
  [sql],
  [swift],
  [toml],
  [tsx],
  [typescript, 'ts mts cts'],
  [yaml, 'yml'],
];

const BY_NAME = new Map(
  GRAMMARS.flatMap(([grammar, others]) =>
    [grammar.displayName, ...(others?.split(' ') ?? [])].map(name => [
      name,
      grammar,
    ]),
  ),
);

export const hasGrammar = (language: string): boolean => BY_NAME.has(language);

export const languageOfPath = (path: string): string | undefined =>
  path.split(/[./]/).at(-1)?.toLowerCase();

// refractor's grammars are Prism's, as functions that can wait for their first use:
// all together take 55 ms in Hermes. Its own core would add 80 KB to build HTML trees.
const prism = Object.assign(Prism, {register});

function register(grammar: Syntax): void {
  if (!Prism.languages[grammar.displayName]) {
    grammar(prism as never);
  }
}

export function tokenizerFor(name: string) {
  const syntax = BY_NAME.get(name);
  if (!syntax) {
    return undefined;
  }
  register(syntax);
  const language = syntax.displayName;
  const grammar = Prism.languages[language]!;
  return (code: string): TokenStream => {
    // PHP, JSX and GraphQL do part of their work in these hooks.
    const job = {code, language, grammar, tokens: [] as TokenStream};
    Prism.hooks.run('before-tokenize', job);
    job.tokens = Prism.tokenize(job.code, job.grammar);
    Prism.hooks.run('after-tokenize', job);
    return job.tokens;
  };
}

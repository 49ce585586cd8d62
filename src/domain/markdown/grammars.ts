import type {Grammar, TokenStream} from 'prismjs';
import Prism from 'prismjs/components/prism-core';

/** Each is run on its first use, since all together take 55 ms in Hermes. A grammar follows those that it builds on. */
const GRAMMARS = {
  markup: () => require('prismjs/components/prism-markup'),
  'markup-templating': () =>
    require('prismjs/components/prism-markup-templating'),
  clike: () => require('prismjs/components/prism-clike'),
  bash: () => require('prismjs/components/prism-bash'),
  c: () => require('prismjs/components/prism-c'),
  cpp: () => require('prismjs/components/prism-cpp'),
  csharp: () => require('prismjs/components/prism-csharp'),
  css: () => require('prismjs/components/prism-css'),
  dart: () => require('prismjs/components/prism-dart'),
  diff: () => require('prismjs/components/prism-diff'),
  docker: () => require('prismjs/components/prism-docker'),
  go: () => require('prismjs/components/prism-go'),
  graphql: () => require('prismjs/components/prism-graphql'),
  java: () => require('prismjs/components/prism-java'),
  javascript: () => require('prismjs/components/prism-javascript'),
  json: () => require('prismjs/components/prism-json'),
  jsx: () => require('prismjs/components/prism-jsx'),
  kotlin: () => require('prismjs/components/prism-kotlin'),
  objectivec: () => require('prismjs/components/prism-objectivec'),
  php: () => require('prismjs/components/prism-php'),
  python: () => require('prismjs/components/prism-python'),
  ruby: () => require('prismjs/components/prism-ruby'),
  rust: () => require('prismjs/components/prism-rust'),
  sql: () => require('prismjs/components/prism-sql'),
  swift: () => require('prismjs/components/prism-swift'),
  toml: () => require('prismjs/components/prism-toml'),
  typescript: () => require('prismjs/components/prism-typescript'),
  tsx: () => require('prismjs/components/prism-tsx'),
  yaml: () => require('prismjs/components/prism-yaml'),
};
type Language = keyof typeof GRAMMARS;

/** As in Prism's components.json. Its own `loadLanguages` doesn't work in a bundle. */
const BUILDS_ON: Partial<Record<Language, Language[]>> = {
  'markup-templating': ['markup'],
  c: ['clike'],
  cpp: ['c'],
  csharp: ['clike'],
  dart: ['clike'],
  go: ['clike'],
  java: ['clike'],
  javascript: ['clike'],
  jsx: ['markup', 'javascript'],
  kotlin: ['clike'],
  objectivec: ['c'],
  php: ['markup-templating'],
  ruby: ['clike'],
  typescript: ['javascript'],
  tsx: ['jsx', 'typescript'],
};

/** As fences and file endings give them. */
const OTHER_NAMES: Partial<Record<Language, string>> = {
  markup: 'html xml svg plist vue mathml ssml atom rss',
  bash: 'sh shell zsh console',
  c: 'h',
  cpp: 'c++ cc cxx hpp',
  csharp: 'c# cs dotnet',
  diff: 'patch',
  docker: 'dockerfile',
  go: 'golang',
  graphql: 'gql',
  javascript: 'js mjs cjs',
  json: 'jsonc json5 webmanifest',
  kotlin: 'kt kts',
  objectivec: 'objc m mm',
  python: 'py',
  ruby: 'rb gemfile podfile',
  typescript: 'ts mts cts',
  yaml: 'yml',
};

const BY_NAME = new Map(
  (Object.keys(GRAMMARS) as Language[]).flatMap(language =>
    [language, ...(OTHER_NAMES[language]?.split(' ') ?? [])].map(name => [
      name,
      language,
    ]),
  ),
);

export const hasGrammar = (language: string): boolean => BY_NAME.has(language);

export const languageOfPath = (path: string): string | undefined =>
  path.split(/[./]/).at(-1)?.toLowerCase();

function grammarOf(language: Language): Grammar {
  if (!Prism.languages[language]) {
    BUILDS_ON[language]?.forEach(grammarOf);
    GRAMMARS[language]();
  }
  return Prism.languages[language]!;
}

export function tokenizerFor(name: string) {
  const language = BY_NAME.get(name);
  if (!language) {
    return undefined;
  }
  const grammar = grammarOf(language);
  return (code: string): TokenStream => {
    // PHP, JSX and GraphQL do part of their work in these hooks.
    const job = {code, language, grammar, tokens: [] as TokenStream};
    Prism.hooks.run('before-tokenize', job);
    job.tokens = Prism.tokenize(job.code, job.grammar);
    Prism.hooks.run('after-tokenize', job);
    return job.tokens;
  };
}

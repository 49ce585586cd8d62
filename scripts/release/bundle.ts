import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {run} from './run';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const BYTECODE_LIMIT = 6_500_000;
export const OUTPUT_FOLDER = 'build/release';

interface Bundle {
  file: string;
  /** Every module in it, as a path from the project's root. */
  sources: string[];
}

/** Bundles with the options that Gradle and Xcode use for a release. */
export function buildBundle(platform: Platform): Bundle {
  const file = `${OUTPUT_FOLDER}/${platform}.bundle`;
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
    'max-workers': 2,
  };
  mkdirSync(OUTPUT_FOLDER, {recursive: true});
  run(
    'react-native',
    [
      'bundle',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    // These bundles are examined and never shipped, so they need no one's settings.
    {
      LANEWAY_CLIENT_ID: 'release-check',
      LANEWAY_GITHUB_URL: '',
      LANEWAY_SERVICE_URL: '',
    },
  );
  const {sections}: {sections: {map: {sources: string[]}}[]} = JSON.parse(
    readFileSync(`${file}.map`, 'utf8'),
  );
  const sources = sections
    .flatMap(({map}) => map.sources)
    .map(source => path.relative('.', source));
  return {file, sources};
}

/** Compiles with the flags of a release, and returns the size of the bytecode. */
export function compileWithHermes({file}: Bundle): number {
  const host = process.platform === 'darwin' ? 'osx' : 'linux64';
  const hermesc = `node_modules/hermes-compiler/hermesc/${host}-bin/hermesc`;
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  run(hermesc, [...flags, '-out', `${file}.hbc`, file]);
  return statSync(`${file}.hbc`).size;
}

const SHIPPED_FOLDERS = ['src', 'node_modules'];

/** Modules from folders that have no place in a release, such as dev/ and server/. */
export const strayModules = (sources: string[]): string[] =>
  sources.filter(
    source =>
      source.includes('/') &&
      !SHIPPED_FOLDERS.some(folder => source.startsWith(`${folder}/`)),
  );

/** The folders of the packages that the modules belong to. */
export const packageFolders = (sources: string[]): string[] => [
  ...new Set(
    sources.flatMap(
      source => source.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? [],
    ),
  ),
];

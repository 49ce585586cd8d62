import {readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import {OUTPUT_FOLDER, PLATFORMS, type Platform} from './bundle';
import {run} from './run';

interface Autolinking {
  dependencies: Record<
    string,
    {root: string; platforms: Record<Platform, object | null>}
  >;
}

export const hasNativeCode = (folder: string): boolean =>
  folder !== 'node_modules/react-native' &&
  readdirSync(folder).some(
    file => file === 'android' || file.endsWith('.podspec'),
  );

/** Autolinking sees direct dependencies only, so a package's own native dependency would crash at launch. */
export function unlinkedPackages(folders: string[]): string[] {
  const {dependencies}: Autolinking = JSON.parse(
    run('react-native', ['config']),
  );
  const linked = Object.values(dependencies)
    .filter(({platforms}) => PLATFORMS.every(platform => platforms[platform]))
    .map(({root}) => path.relative('.', root));
  return folders.filter(folder => !linked.includes(folder));
}

/** Runs React Native's code generator, and names the packages whose specs gave no code. */
export function packagesWithoutGeneratedCode(folders: string[]): string[] {
  const output = `${OUTPUT_FOLDER}/codegen`;
  rmSync(output, {recursive: true, force: true});
  run('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${output}`,
  ]);
  const generated = readdirSync(output, {recursive: true, encoding: 'utf8'});
  return folders.filter(folder => {
    const {codegenConfig}: {codegenConfig?: {name: string}} = JSON.parse(
      readFileSync(`${folder}/package.json`, 'utf8'),
    );
    return (
      codegenConfig &&
      !generated.some(file => file.includes(codegenConfig.name))
    );
  });
}

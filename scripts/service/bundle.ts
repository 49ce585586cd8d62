import {cpSync, readdirSync, rmSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';
import {describePackage} from '../licences/inventory';
import {packageFolders} from '../release/bundle';

const noticeOf = (packageFolder: string): string => {
  const {name, licence, notice, terms} = describePackage(packageFolder);
  return `${name} (${licence})\n\n${notice}\n\n${terms}\n`;
};

/** Writes all that a server needs besides Node, and returns its size in bytes. */
export function bundleService(folder: string): number {
  rmSync(folder, {recursive: true, force: true});
  const {metafile} = buildSync({
    entryPoints: {server: 'server/main.ts', operator: 'server/operator.ts'},
    outdir: folder,
    // Node would read .js as a module under a package.json that says so.
    outExtension: {'.js': '.cjs'},
    bundle: true,
    platform: 'node',
    target: 'node20',
    metafile: true,
  });
  cpSync('server/migrations', path.join(folder, 'migrations'), {
    recursive: true,
  });
  const packages = packageFolders(Object.keys(metafile.inputs)).sort();
  writeFileSync(
    path.join(folder, 'LICENCES.txt'),
    packages.map(noticeOf).join('\n\n'),
  );

  return readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .map(entry => statSync(path.join(folder, entry)).size)
    .reduce((total, size) => total + size);
}

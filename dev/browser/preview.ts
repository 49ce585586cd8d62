import {createHash} from 'node:crypto';
import fs from 'node:fs';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import type {Addresses} from '../../src/native/services';
import {hosting} from './hosting';

const ROOT = path.join(__dirname, '../..');
const OUTPUT = path.join(ROOT, 'build/preview');
const SOURCE_FOLDERS = ['src', 'dev/billing', 'dev/browser'];
const SOURCE_FILES = [
  'App.tsx',
  'dev/memoryDatabase.ts',
  'global.css',
  'package-lock.json',
  'tailwind.config.js',
];

export const VITE_CONFIG = path.join(__dirname, 'vite.config.mjs');

function fingerprintOfSources(): string {
  const files = SOURCE_FOLDERS.flatMap(folder =>
    fs.readdirSync(path.join(ROOT, folder), {
      recursive: true,
      withFileTypes: true,
    }),
  )
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
  const hash = createHash('sha1');
  for (const file of [...files, ...SOURCE_FILES]) {
    hash.update(file).update(fs.readFileSync(path.resolve(ROOT, file)));
  }
  return hash.digest('hex');
}

/** Makes the preview's production build, unless these very sources are built. */
export async function buildPreview(): Promise<void> {
  const stamp = path.join(OUTPUT, `.built-${fingerprintOfSources()}`);
  if (!fs.existsSync(stamp)) {
    const {build} = await import('vite');
    await build({configFile: VITE_CONFIG, build: {outDir: OUTPUT}});
    fs.writeFileSync(stamp, '');
  }
}

/** Serves that build on a free port. */
export async function servePreview(addresses: Addresses) {
  const {preview} = await import('vite');
  const server = await preview({
    configFile: false,
    envDir: false,
    logLevel: 'silent',
    build: {outDir: OUTPUT},
    plugins: [hosting(addresses, 0)],
  });
  const {port} = server.httpServer.address() as AddressInfo;
  return {url: `http://127.0.0.1:${port}`, stop: () => server.close()};
}

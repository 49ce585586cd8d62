import {existsSync} from 'node:fs';
import path from 'node:path';

export const PHONE = {viewport: {width: 390, height: 844}, hasTouch: true};
export const TABLET = {viewport: {width: 1200, height: 800}, hasTouch: true};

// The headless shell draws no window of its own, which saves a third of the CPU.
const PROGRAM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(folder =>
        PROGRAM_NAMES.map(name => path.join(folder, name)),
      );
  const found = candidates.find(existsSync);
  if (!found) {
    console.error('Chromium was not found: install it, or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return found;
}

export const launchOptions = (...moreArgs: string[]) => ({
  executablePath: findChromium(),
  // Phones don't hint their fonts, and hinting changes where lines break.
  args: ['--font-render-hinting=none', '--disable-gpu', ...moreArgs],
});

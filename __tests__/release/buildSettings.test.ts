import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {assertUsable, readBuildSettings} from '../../scripts/buildSettings';

const folder = mkdtempSync(path.join(tmpdir(), 'laneway-settings-'));
afterAll(() => rmSync(folder, {recursive: true}));

function read(environment, text) {
  const file = path.join(folder, '.env');
  writeFileSync(file, text);
  return readBuildSettings(environment, file);
}

const compileEntryForRelease = settings =>
  spawnSync(
    process.execPath,
    ['-p', 'require("@babel/core").transformFileSync("index.js").code'],
    {
      encoding: 'utf8',
      env: {
        BABEL_ENV: 'production',
        LANEWAY_GITHUB_URL: '',
        LANEWAY_SERVICE_URL: '',
        ...settings,
      },
    },
  );

test('the environment wins over .env, and the service’s secrets stay out', () => {
  const settings = read(
    {LANEWAY_CLIENT_ID: ' from-environment '},
    'LANEWAY_CLIENT_ID=from-file\r\nLANEWAY_SERVICE_URL="https://service.example/"\r\nLANEWAY_CLIENT_SECRET=hush\r\n',
  );
  expect(settings).toEqual({
    LANEWAY_CLIENT_ID: 'from-environment',
    LANEWAY_GITHUB_URL: 'https://github.com',
    LANEWAY_SERVICE_URL: 'https://service.example',
  });
});

test('an empty value in the environment clears the one in .env', () => {
  const settings = read(
    {LANEWAY_SERVICE_URL: ''},
    'LANEWAY_SERVICE_URL=https://service.example',
  );
  expect(settings.LANEWAY_SERVICE_URL).toBeUndefined();
});

test.each([
  ['http://127.0.0.1:8081', true],
  ['http://github.example', false],
  ['http://localhost.example', false],
  ['github.example', false],
])('%s is refused (release: %s)', (address, isRelease) => {
  const settings = {LANEWAY_CLIENT_ID: 'id', LANEWAY_GITHUB_URL: address};
  expect(() => assertUsable(settings, {isRelease})).toThrow(
    'LANEWAY_GITHUB_URL must be an https address',
  );
});

test('a debug build may use plain http on loopback', () => {
  const settings = {LANEWAY_GITHUB_URL: 'http://127.0.0.1:8081'};
  expect(() => assertUsable(settings, {isRelease: false})).not.toThrow();
});

test('a release build has the settings inlined', () => {
  const {stdout} = compileEntryForRelease({LANEWAY_CLIENT_ID: 'Ov23-example'});
  expect(stdout).toContain('"Ov23-example"');
  expect(stdout).toContain('"https://github.com"');
  expect(stdout).not.toContain('process.env');
});

test('a release build without a client id fails', () => {
  const {status, stderr} = compileEntryForRelease({LANEWAY_CLIENT_ID: ''});
  expect(status).toBe(1);
  expect(stderr).toContain('A release build needs LANEWAY_CLIENT_ID');
});

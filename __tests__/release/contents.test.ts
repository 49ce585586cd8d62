import {
  formatInventory,
  isPermitted,
  listWorks,
} from '../../scripts/licences/inventory';
import {splitLicence} from '../../scripts/licences/licenceText';
import {packageFolders, strayModules} from '../../scripts/release/bundle';

test('modules from dev, the server or the tests are strays in a release', () => {
  const strays = ['dev/billing/fake.ts', 'server/app.ts', '__tests__/a.ts'];
  const shipped = ['index.js', 'src/dev/a.ts', 'node_modules/a/dev/b.js'];
  expect(strayModules([...shipped, ...strays])).toEqual(strays);
});

test('a module belongs to the innermost package that holds it', () => {
  expect(
    packageFolders([
      'src/a.ts',
      'node_modules/a/one.js',
      'node_modules/a/lib/two.js',
      'node_modules/a/node_modules/@scope/b/index.js',
    ]),
  ).toEqual(['node_modules/a', 'node_modules/a/node_modules/@scope/b']);
});

test.each([
  ['MIT', true],
  ['(GPL-3.0-only OR MIT)', true],
  ['(GPL-3.0-only AND MIT)', false],
  ['LGPL-2.1-only', false],
  ['SEE LICENSE IN terms.txt', false],
])('%s is permitted: %s', (licence, expected) => {
  expect(isPermitted(licence)).toBe(expected);
});

test('a licence keeps every holder and every word of its terms', () => {
  const text =
    'MIT License\r\n\r\nCopyright (c) 2020 Ada\r\nCopyright 2021 Lin\r\n\r\nKeep the above\r\ncopyright notice. THE\r\nCOPYRIGHT HOLDERS owe nothing.\r\n';
  expect(splitLicence(text)).toEqual({
    notice: 'Copyright (c) 2020 Ada\nCopyright 2021 Lin',
    terms:
      'Keep the above copyright notice. THE COPYRIGHT HOLDERS owe nothing.',
  });
});

test('the inventory covers packages, fonts and native libraries, and holds shared terms once', () => {
  const {works, terms} = JSON.parse(
    formatInventory(listWorks(['node_modules/react', 'node_modules/zustand'])),
  );
  const named = name => works.find(work => work.name === name);
  expect(named('react').terms).toBe(named('zustand').terms);
  expect(named('react').notice).not.toBe(named('zustand').notice);
  expect(named('Inter (font)').licence).toBe('OFL-1.1');
  expect(terms[named('Folly').terms]).toContain('Apache License');
});

import {parseReference} from '../../src/domain/content/reference';

const GITHUB = 'https://github.com';

test.each(['12', '#12', '  # 12\n', '＃１２', 'GH-12'])(
  '%j names a number alone',
  text => {
    expect(parseReference(text, GITHUB)).toEqual({number: 12});
  },
);

test.each([
  'orbit/app.js#12',
  'orbit/app.js #12',
  'https://github.com/orbit/app.js/issues/12',
  'HTTPS://GitHub.com:443/orbit/app.js/pull/12/files?w=1#diff-3\r\n',
  'https://www.github.com/orbit/app.js/issues/12#issuecomment-7',
  'github.com/orbit/app.js/pull/12',
])('%j names a repository and a number', text => {
  expect(parseReference(text, GITHUB)).toEqual({
    repository: 'orbit/app.js',
    number: 12,
  });
});

test.each([
  '',
  '#0',
  '12 angry bugs',
  '99999999999',
  'https://github.com/orbit/app',
  'https://github.com/orbit/app/issues/12abc',
  'https://github.com.example.test/orbit/app/issues/12',
  'https://github.com@example.test/orbit/app/issues/12',
  'https://example.test\\@github.com/orbit/app/issues/12',
])('%j names nothing', text => {
  expect(parseReference(text, GITHUB)).toBeUndefined();
});

test('links count only on the host in use', () => {
  const host = 'https://git.example.test:8443';
  expect(parseReference(`${host}/a/b/issues/3`, host)?.number).toBe(3);
  expect(parseReference(`${GITHUB}/a/b/issues/3`, host)).toBeUndefined();
});

import {parseHost, parseToken} from '../../src/domain/auth/tokenForm';

test.each([
  ['github.com', 'https://github.com'],
  [' HTTPS://www.GitHub.com/ \n', 'https://github.com'],
  ['“github.com.”', 'https://github.com'],
  ['github.com:443/orgs/acme/projects/1?filterQuery=a b', 'https://github.com'],
  ['https://api.github.com/graphql', 'https://github.com'],
  ['api.acme.ghe.com', 'https://acme.ghe.com'],
  ['git.example.test:8443/api/v3', 'https://git.example.test:8443'],
  ['api.example.test', 'https://api.example.test'],
  ['127.0.0.1.example.test', 'https://127.0.0.1.example.test'],
  ['127.0.0.1:9000/pulls', 'http://127.0.0.1:9000'],
  ['[::1]:9000', 'http://[::1]:9000'],
  ['https://localhost:9000', 'https://localhost:9000'],
])('the host %j is %s', (text, value) => {
  expect(parseHost(text)).toEqual({value});
});

test.each([
  ['', /Enter a host/],
  ['git hub.com', /Enter a host/],
  ['ftp://git.example.test', /Enter a host/],
  ['https://github.com@example.test', /Enter a host/],
  ['example.test\\.github.com', /Enter a host/],
  ['git.example.test:port', /Enter a host/],
  ['ghp_pastedInTheWrongField', /Enter a host/],
  ['http://git.example.test', /plain http/],
  ['http://127.0.0.1.example.test', /plain http/],
])('the host %j is refused', (text, message) => {
  expect(parseHost(text)).toEqual({error: expect.stringMatching(message)});
});

test.each([
  ' ghp_aB3dE6\r\n',
  'ghp_aB3\ndE6',
  '\u200b“ghp_aB3dE6”',
  'Authorization: Bearer ghp_aB3dE6',
  'export GITHUB_TOKEN="ghp_aB3dE6"',
])('the token in %j is found', text => {
  expect(parseToken(text)).toEqual({value: 'ghp_aB3dE6'});
});

test.each([
  [' ', /Paste a token/],
  ['github_pat_11AB_cd', /fine-grained/],
  ['ghs_aB3dE6', /isn’t a classic/],
  ['ghp_aB3…', /only letters/],
])('the token %j is refused', (text, message) => {
  expect(parseToken(text)).toEqual({error: expect.stringMatching(message)});
});

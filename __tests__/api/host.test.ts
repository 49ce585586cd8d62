import {hostAt} from '../../src/api/github/transport/host';

test.each([
  [
    'https://github.com',
    'https://api.github.com/graphql',
    'https://api.github.com',
  ],
  [
    ' HTTPS://www.GitHub.com/ ',
    'https://api.github.com/graphql',
    'https://api.github.com',
  ],
  [
    'https://acme.ghe.com',
    'https://api.acme.ghe.com/graphql',
    'https://api.acme.ghe.com',
  ],
  [
    'https://git.example.test:8443/',
    'https://git.example.test:8443/api/graphql',
    'https://git.example.test:8443/api/v3',
  ],
  [
    'http://127.0.0.1:9000',
    'http://127.0.0.1:9000/api/graphql',
    'http://127.0.0.1:9000/api/v3',
  ],
  [
    'http://[::1]:9000',
    'http://[::1]:9000/api/graphql',
    'http://[::1]:9000/api/v3',
  ],
])('the API of %s is at %s', (address, graphqlUrl, restUrl) => {
  expect(hostAt(address)).toMatchObject({graphqlUrl, restUrl});
});

test.each([
  'http://git.example.test',
  'http://127.0.0.1.example.test',
  'http://127.0.0.1@example.test',
  'git.example.test',
  '',
])('“%s” is no place to send a token', address => {
  expect(() => hostAt(address)).toThrow('must be an https address');
});

import {localEnvironment} from '../../dev/service/localService';
import {readSettings} from '../../server/settings';

const valid = localEnvironment({
  databaseUrl: 'postgres://db.test/laneway',
  githubUrl: '',
});

test('each setting at fault is named, and no secret is repeated', () => {
  const read = () =>
    readSettings({
      ...valid,
      DATABASE_URL: ' ',
      ENCRYPTION_KEY: 'hunter2',
      LANEWAY_SERVICE_URL: 'http://laneway.test',
      SERVICE_PORT: '80a',
    });
  expect(read).toThrow(
    /DATABASE_URL is not set\n.*LANEWAY_SERVICE_URL .*https.*\n.*ENCRYPTION_KEY .*\n.*SERVICE_PORT must/,
  );
  expect(read).not.toThrow('hunter2');
});

test.each([
  [{SERVICE_HOST: ''}, 1],
  [{SERVICE_HOST: '::1'}, 1],
  [{SERVICE_HOST: '0.0.0.0'}, 0],
  [{TRUSTED_PROXIES: '0'}, 0],
  [{SERVICE_HOST: '0.0.0.0', TRUSTED_PROXIES: '2'}, 2],
])('with %j, %d proxies are trusted', (given, count) => {
  expect(readSettings({...valid, ...given}).TRUSTED_PROXIES).toBe(count);
});

test('the two OAuth apps must differ', () => {
  expect(() =>
    readSettings({...valid, SERVICE_CLIENT_ID: valid.LANEWAY_CLIENT_ID}),
  ).toThrow('SERVICE_CLIENT_ID must be a second OAuth app');
});

test('pasted values are tidied, and blank ones take their defaults', () => {
  expect(
    readSettings({
      ...valid,
      LANEWAY_SERVICE_URL: ' https://Laneway.test/\r',
      SERVICE_PORT: '',
    }),
  ).toMatchObject({
    LANEWAY_SERVICE_URL: 'https://laneway.test',
    LANEWAY_GITHUB_URL: 'https://github.com',
    SERVICE_PORT: 8787,
  });
});

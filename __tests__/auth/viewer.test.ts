import {signedIn} from '../support/app';

afterEach(() => jest.restoreAllMocks());

test('a new login is taken up and stored, once the session is a day old', async () => {
  const phone = await signedIn();
  const {key} = phone.account;
  phone.github.viewer.login = 'renamed';
  await phone.session().refreshViewer();
  expect(phone.github.requestsFor('Viewer')).toHaveLength(0);

  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 25 * 3_600_000);
  await phone.session().refreshViewer();

  expect(phone.account.viewer.login).toBe('renamed');
  const again = await phone.relaunch({online: false});
  expect(again.account).toMatchObject({key, viewer: {login: 'renamed'}});
});

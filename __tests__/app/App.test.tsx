import {screen} from '@testing-library/react-native';
import {startGitHub} from '../../dev/github';
import {withService} from '../automation/fixtures';
import {signedIn, stopAfterTest} from '../support/app';
import {createDevice} from '../support/device';
import {renderApp} from '../support/native/app';
import {press} from '../support/native/phone';
import {STALL_TITLE} from '../support/sample';

test('a fresh install signs in by device code, shows its work and projects, and signs out', async () => {
  const github = stopAfterTest(await startGitHub({deviceInterval: 0.1}));
  const device = createDevice(github);
  await renderApp(device);

  await press('Sign in');
  await press('Copy');
  await press('Open verification page');
  expect(device.browser.open).toHaveBeenCalledWith(
    `${github.url}/login/device`,
  );
  github.approveDevice(device.clipboard.copy.mock.calls[0][0]);

  expect(await screen.findByText(STALL_TITLE)).toHaveStyle({
    fontFamily: 'Inter-Medium',
    fontSize: 15,
    lineHeight: 21,
  });
  expect(device.browser.close).toHaveBeenCalled();
  await press('Projects', 'tab');
  expect(await screen.findByText('Orbit 2.0')).toBeOnTheScreen();

  await press('Settings');
  await press('Sign out');
  expect(screen.getByText('Sign out of Laneway?')).toBeOnTheScreen();
  await press('Sign out');
  expect(await screen.findByText('Welcome to Laneway')).toBeOnTheScreen();
});

test('a locked keychain offers a retry and signs nobody out', async () => {
  const {app, device} = await signedIn();
  app.stop();
  device.secureStore.fault = () => true;
  await renderApp(device);
  await screen.findByText('Retry');

  device.secureStore.fault = undefined;
  await press('Retry');
  expect(await screen.findByText(STALL_TITLE)).toBeOnTheScreen();
});

test('on a phone, Connect leads through the paywall and GitHub to a first rule', async () => {
  const {github, service, device, phone} = await withService();
  github.addProject({title: 'Lamps', statuses: ['Todo', 'Shipped']});
  phone.app.stop();
  await renderApp(device);

  for (const button of [
    'Settings',
    /^Automation/,
    'Connect',
    'Subscribe',
    'Continue',
    'Connect',
    /^Add project/,
  ]) {
    await press(button);
  }
  await press('Lamps', 'radio');
  await press(/^Use suggestions/);

  expect(await screen.findByLabelText('Merged: Shipped')).toBeOnTheScreen();
  expect(service.link.rules).toMatchObject([{event: 'merged'}]);
});

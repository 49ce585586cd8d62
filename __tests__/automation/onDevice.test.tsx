import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/native/app';
import {press} from '../support/native/phone';
import {withService} from './fixtures';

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

import {fireEvent, screen} from '@testing-library/react-native';
import {signedIn} from '../support/app';
import {renderApp} from '../support/native/app';
import {press} from '../support/native/phone';

test('the sample’s history draws a burn-up, and a velocity that lists archived work', async () => {
  const {app, device} = await signedIn({history: true});
  app.stop();
  await renderApp(device);
  await press('Projects', 'tab');
  await fireEvent.press(await screen.findByText('Orbit 2.0'));
  await press('Overview');

  await screen.findByText('28 of 63');
  const chart = screen.getByRole('img', {name: /^Burn-up.*28 of 63\.$/});
  await fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 330}}});
  expect(chart).not.toBeEmptyElement();

  await press('Sprint 14');
  await press('Sprint 9: 38 done');
  expect(await screen.findByText('Finished · 10')).toBeOnTheScreen();
});

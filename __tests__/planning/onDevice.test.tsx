import {fireEvent, screen, within} from '@testing-library/react-native';
import {addDays} from '../../src/domain/calendar';
import {signedIn} from '../support/app';
import {renderApp} from '../support/native/app';
import {press} from '../support/native/phone';

async function openOverview() {
  const {app, device} = await signedIn({history: true});
  app.stop();
  await renderApp(device);
  await press('Projects', 'tab');
  await fireEvent.press(await screen.findByText('Orbit 2.0'));
  await press('Overview');
}

test('the sample’s history draws a burn-up, and a velocity that lists archived work', async () => {
  await openOverview();
  await screen.findByText('33 of 63');
  const chart = screen.getByRole('img', {name: /^Burn-up.*33 of 63\.$/});
  await fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 330}}});
  expect(chart).not.toBeEmptyElement();

  await press('Sprint 14');
  await press('Sprint 9: 38 done');
  expect(await screen.findByText('Finished · 10')).toBeOnTheScreen();
});

test('the sample’s week gives a stand-up, and a draft of the next update', async () => {
  await openOverview();
  await press('Stand-up');
  await press('Next: lena');
  await screen.findAllByText(/ by lena$/);
  await press('Back');

  await press('Status updates');
  await screen.findByText('Off track');
  await press('New update');
  expect(
    await screen.findByDisplayValue(/^Sprint 14: 8 of 17 items finished/),
  ).toBeOnTheScreen();
});

test('three taps slip a bar by a week, in an organization’s date fields', async () => {
  const {app, device, github} = await signedIn();
  const dates = () =>
    ['Start date', 'Target date'].map(name =>
      github.fieldValue(github.item('Roadmap', 'orbit/api#93'), name),
    );
  const planned = dates();
  app.stop();
  await renderApp(device);
  await press('Projects', 'tab');
  await fireEvent.press(await screen.findByText('Roadmap'));
  await press('Timeline', 'checkbox');
  await fireEvent(await screen.findByTestId('roadmap-window'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 600}},
  });

  const row = await screen.findByLabelText('Rate-limit the export endpoint');
  await fireEvent.press(within(row).getByTestId('bar'));
  await press('+1 week');
  await press('Save');

  await screen.findByText(/^Moved to /);
  expect(dates()).toEqual(planned.map(day => addDays(day, 7)));
});

import {fireEvent, screen, within} from '@testing-library/react-native';
import {addDays} from '../../src/domain/calendar';
import {signedIn} from '../support/app';
import {renderApp} from '../support/native/app';
import {press} from '../support/native/phone';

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

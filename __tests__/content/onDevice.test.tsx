import {fireEvent, screen} from '@testing-library/react-native';
import {SystemDatePicker} from '../../src/native/datePicker';
import {signedIn} from '../support/app';
import {renderApp} from '../support/native/app';
import {press} from '../support/native/phone';
import {STALL} from '../support/sample';

test('a day chosen in the system’s calendar, however late in that day, reaches GitHub', async () => {
  const {app, device, github} = await signedIn();
  app.stop();
  await renderApp({...device, DatePicker: SystemDatePicker});

  await press(/Uploads stall/);
  await press('All properties');
  await press(/^Target date, /);
  await fireEvent(await screen.findByLabelText('Calendar'), 'change', {
    nativeEvent: {timestamp: new Date(2031, 11, 31, 23, 59).getTime()},
  });
  await press('Save');

  await screen.findByRole('button', {name: 'Target date, 2031-12-31'});
  expect(
    github.fieldValue(github.item('Orbit 2.0', STALL), 'Target date'),
  ).toBe('2031-12-31');
});

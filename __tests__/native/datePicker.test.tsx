import {fireEvent, render, screen} from '@testing-library/react-native';
import {SystemDatePicker} from '../../src/native/datePicker';

async function showCalendar(day) {
  const onChange = jest.fn();
  await render(
    <SystemDatePicker label="Target" value={day} onChange={onChange} />,
  );
  return {calendar: screen.getByLabelText('Target'), onChange};
}

test('the calendar opens on the given day in the local time zone', async () => {
  const {calendar} = await showCalendar('2027-09-05');
  expect(new Date(calendar.props.date).toDateString()).toBe('Sun Sep 05 2027');
});

test.each([0, 23])(
  'a day chosen at %i:30 local time stays that day',
  async hour => {
    const {calendar, onChange} = await showCalendar('2027-09-05');
    const timestamp = new Date(2028, 1, 29, hour, 30).getTime();
    await fireEvent(calendar, 'change', {nativeEvent: {timestamp}});
    expect(onChange.mock.calls).toEqual([['2028-02-29']]);
  },
);

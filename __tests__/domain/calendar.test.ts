import {
  addDays,
  dayOf,
  dayRangeText,
  isDay,
  startOfDay,
} from '../../src/domain/calendar';
import {startFieldOf, targetFieldOf} from '../../src/domain/project/fields';

test('days add up across months, leap days and years', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('a day is the device’s, from its first minute to its last', () => {
  expect(startOfDay('2027-03-10')).toEqual(new Date(2027, 2, 10));
  expect(dayOf(new Date(2027, 2, 10, 23, 59))).toBe('2027-03-10');
});

test('only real days in ISO form are days', () => {
  const texts = ['2027-03-10', '2027-02-29', '10/03/2027', '2027-03-10T00:00'];
  expect(texts.filter(isDay)).toEqual(['2027-03-10']);
});

test.each([
  [
    ['End', 'Due date', 'Start date', 'Target date'],
    'Start date',
    'Target date',
  ],
  [['End', 'due_on'], undefined, 'due_on'],
  [['Restart', 'Weekend', 'Overdue'], undefined, undefined],
  [['Target start', 'Target end'], 'Target start', 'Target end'],
])('among %j the start is %s and the target %s', (names, start, target) => {
  const fields = [
    {name: 'Start', type: 'text'},
    ...names.map(name => ({name, type: 'date'})),
  ];
  expect(startFieldOf({fields})?.name).toBe(start);
  expect(targetFieldOf({fields})?.name).toBe(target);
});

test.each([
  ['2031-01-17', '2031-02-05', 'Jan 17 – Feb 5'],
  ['2031-12-28', '2032-01-03', 'Dec 28 – Jan 3, 2032'],
  ['2031-01-17', '2032-02-05', 'Jan 17, 2031 – Feb 5, 2032'],
  ['2032-01-17', '2032-02-05', 'Jan 17 – Feb 5, 2032'],
])('in 2031, %s to %s reads “%s”', (first, last, text) => {
  expect(dayRangeText(first, last, '2031-01-15')).toBe(text);
});

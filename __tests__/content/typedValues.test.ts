import fc from 'fast-check';
import {addDays, today} from '../../src/domain/calendar';
import {
  dateOrderWarning,
  valueText,
} from '../../src/domain/project/fieldValues';
import {readTyped, typedTextOf} from '../../src/domain/project/typedValues';

describe('numbers', () => {
  test.each([
    ['12.37', 12.37],
    ['0', 0],
    ['-0', 0],
    [' 5 ', 5],
    ['12,37', 12.37],
    ['0,125', 0.125],
    ['.5', 0.5],
    ['5.', 5],
    ['+3', 3],
    ['−2', -2],
    ['1.234', 1.234],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567', 1234567],
    ['1\u202f234,5', 1234.5],
    ['1’234', 1234],
    ['１２．５', 12.5],
    ['١٢٫٥', 12.5],
    ['0.12345678', 0.12345678],
    ['1.5000000000', 1.5],
  ])('%j is %d', (typed, number) => {
    expect(readTyped('number', typed)).toEqual({
      value: {type: 'number', number},
    });
  });

  test.each([
    ['0.123456789', /at most 8 decimal places/],
    ['1,234', /Type 1234 or 1\.234/],
    ['9007199254740993', /at most 15 digits/],
    ...['five', '-', '.', '1.2.3', '1 2', '0x10', '1e3', 'Infinity'].map(
      typed => [typed, /Enter a number/],
    ),
  ])('%j is refused with its cause', (typed, problem) => {
    expect(readTyped('number', typed)).toEqual({
      problem: expect.stringMatching(problem),
    });
  });

  test('a stored number reads back unchanged from the text that shows it', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        fc.integer({min: 0, max: 8}),
        (digits, places) => {
          const value = {
            type: 'number',
            number: Number(`${digits}e-${places}`),
          };
          expect(readTyped('number', typedTextOf(value))).toEqual({value});
        },
      ),
      {seed: 7},
    );
  });

  test('zero shows as a value', () => {
    expect(
      valueText({options: [], iterations: []}, {type: 'number', number: 0}),
    ).toBe('0');
  });
});

describe('dates', () => {
  test.each([
    '2027-03-25',
    ' 2027/3/25 ',
    '2027.03.25',
    '20270325',
    '2027–03–25',
    '25.03.2027',
    '3/25/2027',
    'Mar 25, 2027',
    '25 march 2027',
  ])('%j is one day', typed => {
    expect(readTyped('date', typed)).toEqual({
      value: {type: 'date', date: '2027-03-25'},
    });
  });

  test('tomorrow is counted from the day on the device', () => {
    expect(readTyped('date', 'Tomorrow').value).toEqual({
      type: 'date',
      date: addDays(today(), 1),
    });
  });

  test('a day and month that could swap are refused, naming both', () => {
    expect(readTyped('date', '03/04/2027').problem).toMatch(
      '2027-04-03 or 2027-03-04',
    );
  });

  test.each(['2027-02-29', '2027-13-01', '2027-03', '27-03-25', 'soon'])(
    '%j is no date',
    typed => {
      expect(readTyped('date', typed)).toEqual({
        problem: expect.stringMatching(/YYYY-MM-DD/),
      });
    },
  );

  test.each([
    ['2027-03-24', true],
    ['2027-03-25', false],
    ['2027-03-26', false],
    [undefined, false],
  ])('a target of %s for a start on the 25th warns: %s', (target, warns) => {
    const dates = {'Start date': '2027-03-25', 'Target date': target};
    const fields = Object.keys(dates).map(name => ({name, type: 'date'}));
    const warning = dateOrderWarning({fields}, ({name}) => ({
      type: 'date',
      date: dates[name],
    }));
    expect(Boolean(warning)).toBe(warns);
  });
});

test('pasted text becomes one line', () => {
  expect(readTyped('text', ' oil\r\nwick ').value).toEqual({
    type: 'text',
    text: 'oil wick',
  });
});

test.each(['text', 'number', 'date'])(
  'any text for a %s field gives a value or a problem, and blank text clears',
  type => {
    expect(readTyped(type, '  ')).toEqual({});
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), typed => {
        fc.pre(typed.trim() !== '');
        expect(Object.keys(readTyped(type, typed))).toHaveLength(1);
      }),
      {seed: 7},
    );
  },
);

import {instantAt, sinceText, usualSince} from '../../src/domain/standUp/since';
import {inZone, ZONES} from '../planning/fixtures';

test.each(ZONES)('the last working day skips the weekend in %s', zone =>
  inZone(zone, () =>
    expect(
      [13, 14, 15, 16]
        .map(date => `2027-03-${date}`)
        .map(day => sinceText(usualSince(day), day)),
    ).toEqual(['yesterday', 'Friday', 'Friday', 'yesterday']),
  ),
);

test('Friday begins at its own midnight, although the clocks have changed since', () =>
  inZone('America/Los_Angeles', () =>
    expect(usualSince('2027-03-15')).toBe(Date.parse('2027-03-12T08:00Z')),
  ));

test.each([
  ['', '00:00'],
  ['9', '09:00'],
  [' 09.30 ', '09:30'],
  ['0930', '09:30'],
  ['17:45', '17:45'],
  ['5 PM', '17:00'],
  ['5:15 p.m.', '17:15'],
  ['９：３０', '09:30'],
  ['25:00', undefined],
  ['9:75', undefined],
  ['noon', undefined],
])('reads the time %j', (typed, time) =>
  inZone('UTC', () =>
    expect(instantAt('2027-03-12', typed)).toBe(
      time && Date.parse(`2027-03-12T${time}Z`),
    ),
  ),
);

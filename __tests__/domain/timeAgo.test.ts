import {shortTimeAgo, timeAgo} from '../../src/domain/timeAgo';

const NOW = Date.parse('2027-01-07T12:00:00Z');

test.each([
  ['2027-01-07T11:59:20Z', 'just now', 'just now'],
  ['2027-01-07T12:03:00Z', 'just now', 'just now'],
  ['2027-01-07T11:48:00Z', '12 minutes ago', '12m ago'],
  ['2027-01-07T10:00:00Z', '2 hours ago', '2h ago'],
  ['2027-01-04T12:00:00Z', '3 days ago', '3d ago'],
  ['2026-08-01T12:00:00Z', '5 months ago', '5mo ago'],
  ['2024-12-01T12:00:00Z', '2 years ago', '2y ago'],
])('at noon on 7 January 2027, %s is "%s" or "%s"', (then, long, short) => {
  expect(timeAgo(then, NOW)).toBe(long);
  expect(shortTimeAgo(then, NOW)).toBe(short);
});

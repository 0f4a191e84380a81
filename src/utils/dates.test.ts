import { formatAge } from './dates';

test.each([
  ['2027-01-20T12:00:30', 'now'],
  ['2027-01-20T11:36:00', '24m'],
  ['2027-01-20T07:00:00', '5h'],
  ['2027-01-17T12:00:00', '3d'],
  ['2027-01-02T12:00:00', 'Jan 2'],
  ['2026-12-24T12:00:00', 'Dec 24, 2026'],
])('formatAge(%s) is %s', (timestamp, expected) => {
  expect(formatAge(timestamp, new Date('2027-01-20T12:00:00'))).toBe(expected);
});

import { buildTimedEvent } from '../../../test/factories/events';
import { formatCountdown } from './countdownText';

const NOW = new Date('2027-01-10T12:00');

test.each([
  ['2027-01-12T15:05', 'Out in 2d 3h 5m'],
  ['2027-01-10T15:00', 'Out in 3h 0m'],
  ['2027-01-10T12:01', 'Out in 1m'],
  ['2027-01-10T12:00', 'Out now'],
])('at noon on January 10, the countdown to %s reads "%s"', (localTime, expected) => {
  expect(formatCountdown(buildTimedEvent(localTime), NOW)).toBe(expected);
});

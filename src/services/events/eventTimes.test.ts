import { buildEvent, buildTimedEvent } from '../../../test/factories/events';
import { findCountdownEvent, getCountdown } from './eventTimes';

const NOW = new Date('2027-01-10T12:00');

test.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
  ['2027-01-17', true],
  ['2027-01-18', false],
])('on January 10, a comeback on %s has a countdown: %p', (date, expected) => {
  expect(findCountdownEvent([buildEvent({ date })], NOW) !== undefined).toBe(expected);
});

test('a birthday has no countdown', () => {
  const birthday = buildEvent({ kind: 'birthday', date: '2027-01-12' });

  expect(findCountdownEvent([birthday], NOW)).toBeUndefined();
});

test('an upcoming comeback takes precedence over one that is out', () => {
  const events = [buildTimedEvent('2027-01-10T09:00'), buildTimedEvent('2027-01-12T09:00')];

  expect(findCountdownEvent(events, NOW)).toBe(events[1]);
});

test('the countdown rounds up to a minute', () => {
  const event = buildTimedEvent('2027-01-12T15:04:01');

  expect(getCountdown(event, NOW)).toEqual({ days: 2, hours: 3, minutes: 5 });
});

test('the countdown ends when the event starts', () => {
  expect(getCountdown(buildTimedEvent('2027-01-10T12:00'), NOW)).toBeNull();
});

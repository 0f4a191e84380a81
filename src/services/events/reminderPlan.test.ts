import { addDays } from 'date-fns/addDays';
import { buildEvent, buildTimedEvent } from '../../../test/factories/events';
import { formatIsoDate } from './eventTimes';
import { planReminders } from './reminderPlan';

const NOW = new Date('2027-01-10T12:00');

test('a timed event is announced ten minutes ahead', () => {
  const [reminder] = planReminders([buildTimedEvent('2027-01-12T18:00')], NOW);

  expect(reminder.firesAt).toEqual(new Date('2027-01-12T17:50'));
});

test('an all-day event is announced at 9:00 local time', () => {
  const [reminder] = planReminders([buildEvent({ date: '2027-01-12' })], NOW);

  expect(reminder.firesAt).toEqual(new Date('2027-01-12T09:00'));
});

test('a reminder that has fired is not scheduled again', () => {
  expect(planReminders([buildTimedEvent('2027-01-10T12:05')], NOW)).toEqual([]);
});

test('only the earliest 64 reminders are pending', () => {
  const events = Array.from({ length: 70 }, (_, index) =>
    buildEvent({ date: formatIsoDate(addDays(NOW, index + 1)) }),
  );

  const reminders = planReminders([...events].reverse(), NOW);

  expect(reminders.map(({ eventId }) => eventId)).toEqual(events.slice(0, 64).map(({ id }) => id));
});

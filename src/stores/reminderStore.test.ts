import { buildEvent } from '../../test/factories/events';
import { addReminder, updateReminders, useReminderStore } from './reminderStore';

test('a reminder that was added during a lookup is kept', () => {
  const event = buildEvent();
  addReminder(event);

  updateReminders(['other-id'], [], new Date());

  expect(useReminderStore.getState().events).toEqual([event]);
});

test('an event that passed over a week ago is dropped', () => {
  const event = buildEvent({ date: '2027-01-01' });
  addReminder(event);

  updateReminders([event.id], [event], new Date('2027-01-10T12:00'));

  expect(useReminderStore.getState().events).toEqual([]);
});

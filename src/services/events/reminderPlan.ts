import { setHours } from 'date-fns/setHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { Reminder } from '../adapters/reminderScheduler';
import type { EventOutput } from '../api/generated';
import { formatEventTime, getEventStart } from './eventTimes';

// iOS drops the pending notifications beyond this number.
export const MAXIMUM_PENDING_COUNT = 64;
const LEAD_MINUTES = 10;
const ALL_DAY_HOUR = 9;

export function getReminderTime(event: EventOutput): Date {
  const start = getEventStart(event);
  return event.startsAt ? subMinutes(start, LEAD_MINUTES) : setHours(start, ALL_DAY_HOUR);
}

function buildReminder(event: EventOutput): Reminder {
  return {
    eventId: event.id,
    title: event.title,
    body: event.startsAt ? `Starting soon: ${formatEventTime(event.startsAt)}` : 'It’s today!',
    path: `/artists/${event.artistId}`,
    firesAt: getReminderTime(event),
  };
}

/** Returns the notifications to keep pending: the earliest ones that are still ahead. */
export function planReminders(events: EventOutput[], now: Date): Reminder[] {
  return events
    .map(buildReminder)
    .filter(reminder => reminder.firesAt > now)
    .sort((first, second) => first.firesAt.getTime() - second.firesAt.getTime())
    .slice(0, MAXIMUM_PENDING_COUNT);
}

import { subDays } from 'date-fns/subDays';
import type { EventOutput } from '../services/api/generated';
import { getEventStart } from '../services/events/eventTimes';
import { createPersistedStore } from './storedState';

/** The number of ids that GET /events/lookup accepts. */
export const MAXIMUM_REMINDER_COUNT = 100;
// An event may be postponed after its first date has passed.
const RETENTION_DAY_COUNT = 7;

/** The events that have a reminder on this phone. */
export const useReminderStore = createPersistedStore<{ events: EventOutput[] }>('reminders', {
  events: [],
});

export function addReminder(event: EventOutput): void {
  useReminderStore.setState(({ events }) => ({
    events: [...events.filter(({ id }) => id !== event.id), event],
  }));
}

export function removeReminder(eventId: string): void {
  useReminderStore.setState(({ events }) => ({
    events: events.filter(({ id }) => id !== eventId),
  }));
}

export function clearReminders(): void {
  useReminderStore.setState({ events: [] });
}

/** Applies a lookup of requestedIds: updates the found events, and drops deleted and old ones. */
export function updateReminders(
  requestedIds: string[],
  foundEvents: EventOutput[],
  now: Date,
): void {
  const oldestStart = subDays(now, RETENTION_DAY_COUNT);
  useReminderStore.setState(({ events }) => ({
    events: events
      .flatMap(event =>
        requestedIds.includes(event.id) ? foundEvents.filter(({ id }) => id === event.id) : event,
      )
      .filter(event => getEventStart(event) > oldestStart),
  }));
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAdapters } from '../../context/AdaptersContext';
import { findEventsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { planReminders } from '../../services/events/reminderPlan';
import { clearReminders, updateReminders, useReminderStore } from '../../stores/reminderStore';
import { subscribeToSignOut } from '../../stores/sessionStore';

const LOOKUP_INTERVAL_MS = 15 * 60_000;

/** Keeps the stored events equal to the server's, and the pending notifications to the store. */
export function ReminderSync() {
  const { reminderScheduler } = useAdapters();
  const events = useReminderStore(state => state.events);
  const eventIds = useReminderStore(useShallow(state => state.events.map(event => event.id)));

  // It also runs whenever the app returns to the foreground or reconnects.
  const { data: lookup, dataUpdatedAt } = useQuery({
    ...findEventsOptions({ query: { ids: eventIds } }),
    enabled: eventIds.length > 0,
    staleTime: 0,
    // A cached result for an earlier set of ids would undo later changes.
    gcTime: 0,
    refetchInterval: LOOKUP_INTERVAL_MS,
  });
  const { mutate: scheduleReminders } = useMutation({
    mutationFn: () =>
      reminderScheduler.replaceReminders(
        planReminders(useReminderStore.getState().events, new Date()),
      ),
    scope: { id: 'reminders' },
  });

  useEffect(() => {
    if (lookup) updateReminders(eventIds, lookup.items, new Date(dataUpdatedAt));
  }, [eventIds, lookup, dataUpdatedAt]);
  useEffect(() => scheduleReminders(), [events, scheduleReminders]);
  useEffect(() => subscribeToSignOut(clearReminders), []);

  return null;
}

import { format } from 'date-fns/format';
import { Linking } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import type { EventOutput } from '../../services/api/generated';
import { getReminderTime } from '../../services/events/reminderPlan';
import { showErrorToast, showToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/confirmationStore';
import {
  addReminder,
  MAXIMUM_REMINDER_COUNT,
  removeReminder,
  useReminderStore,
} from '../../stores/reminderStore';

async function offerSystemSettings() {
  const isConfirmed = await requestConfirmation({
    title: 'Notifications are off',
    message: 'Allow notifications in Settings to get reminders.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await Linking.openSettings();
}

/** Reminders are stored on the phone, so they work for guests and offline. */
export function useEventReminder(event: EventOutput) {
  const { reminderScheduler } = useAdapters();
  const hasReminder = useReminderStore(state => state.events.some(({ id }) => id === event.id));

  async function enableReminder() {
    if (useReminderStore.getState().events.length >= MAXIMUM_REMINDER_COUNT) {
      showErrorToast(`You can keep ${MAXIMUM_REMINDER_COUNT} reminders. Turn one off first.`);
    } else if (await reminderScheduler.requestPermission()) {
      addReminder(event);
      showToast(`Reminder set for ${format(getReminderTime(event), 'MMM\u00A0d, h:mm\u00A0a')}`);
    } else {
      await offerSystemSettings();
    }
  }

  return {
    hasReminder,
    toggleReminder: () => (hasReminder ? removeReminder(event.id) : enableReminder()),
  };
}

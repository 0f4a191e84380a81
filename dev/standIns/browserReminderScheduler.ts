import type { ReminderScheduler } from '../../src/services/adapters/reminderScheduler';

/** Records the pending reminders in localStorage, where tests read them, and shows none. */
export const browserReminderScheduler: ReminderScheduler = {
  requestPermission: async () => true,
  replaceReminders: async reminders =>
    localStorage.setItem('fanchant.dev.reminders', JSON.stringify(reminders)),
};

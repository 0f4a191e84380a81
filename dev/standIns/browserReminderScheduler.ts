import type { ReminderScheduler } from '../../src/services/adapters/reminderScheduler';

export const browserReminderScheduler: ReminderScheduler = {
  cancelAll: async () => localStorage.removeItem('fanchant.dev.reminders'),
};

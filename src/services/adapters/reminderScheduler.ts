export interface ReminderScheduler {
  cancelAll: () => Promise<void>;
}

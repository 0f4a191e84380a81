export interface Reminder {
  eventId: string;
  title: string;
  body: string;
  /** The link path that a tap on the notification opens. */
  path: string;
  firesAt: Date;
}

export interface ReminderScheduler {
  /** Resolves to whether the app may show notifications. */
  requestPermission: () => Promise<boolean>;
  /** Makes reminders the only pending ones. Calls must not overlap. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
}

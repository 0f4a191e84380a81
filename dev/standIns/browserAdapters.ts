import type { DeviceAdapters } from '../../src/services/adapters';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserVideoEmbed } from './BrowserVideoEmbed';
import { browserMediaFiles } from './browserMediaFiles';
import { browserReminderScheduler } from './browserReminderScheduler';
import { browserSharing } from './browserSharing';
import { browserTokenStorage } from './browserTokenStorage';

export const browserAdapters: DeviceAdapters = {
  DateTimePicker: BrowserDateTimePicker,
  mediaFiles: browserMediaFiles,
  reminderScheduler: browserReminderScheduler,
  sharing: browserSharing,
  tokenStorage: browserTokenStorage,
  VideoEmbed: BrowserVideoEmbed,
};

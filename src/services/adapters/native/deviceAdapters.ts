import type { DeviceAdapters } from '..';
import { DateTimePicker } from './DateTimePicker';
import { VideoEmbed } from './VideoEmbed';
import { mediaFiles } from './mediaFiles';
import { reminderScheduler } from './reminderScheduler';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export const deviceAdapters: DeviceAdapters = {
  DateTimePicker,
  mediaFiles,
  reminderScheduler,
  sharing,
  tokenStorage,
  VideoEmbed,
};

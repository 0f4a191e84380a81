import type { ComponentType } from 'react';
import type { MediaFiles } from './mediaFiles';
import type { PushService } from './pushService';
import type { ReminderScheduler } from './reminderScheduler';
import type { Sharing } from './sharing';
import type { SignInProvider } from './signInProvider';
import type { TokenStorage } from './tokenStorage';
import type { DateTimePickerProps, ImageViewerProps, VideoEmbedProps } from './views';

/** The adapters that are native on every phone, in development too. */
export interface DeviceAdapters {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  mediaFiles: MediaFiles;
  reminderScheduler: ReminderScheduler;
  sharing: Sharing;
  tokenStorage: TokenStorage;
  VideoEmbed: ComponentType<VideoEmbedProps>;
}

export interface Adapters extends DeviceAdapters {
  ImageViewer: ComponentType<ImageViewerProps>;
  pushService: PushService;
  signInProvider: SignInProvider;
}

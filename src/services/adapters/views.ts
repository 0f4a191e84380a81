import type { Theme } from '../../theme';

/** A full-screen viewer, which is open while it is mounted. */
export interface ImageViewerProps {
  imageUrls: string[];
  initialIndex: number;
  onClose: () => void;
}

/** A video site's player, which fills its parent. */
export interface VideoEmbedProps {
  embedUrl: string;
  title: string;
  onError: () => void;
}

/** A compact control that shows value and opens the platform's picker. */
export interface DateTimePickerProps {
  /** Only this part of the date passed to onChange is meaningful. */
  mode: 'date' | 'time';
  label: string;
  value: Date;
  theme: Theme;
  onChange: (value: Date) => void;
}

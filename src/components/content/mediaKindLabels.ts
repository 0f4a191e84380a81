import type { MediaKind } from '../../services/api/generated';

export const MEDIA_KIND_LABELS: Record<MediaKind, string> = {
  news: 'News',
  photo: 'Photo',
  gif: 'GIF',
  video: 'Video',
  music: 'Music',
};

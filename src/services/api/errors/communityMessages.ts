import { LIMITS } from '../limits';

const MEGABYTE = 1024 * 1024;

/** Errors that a retry of the same draft would repeat. */
export const draftRejectionMessages = {
  image_too_large: `Photos can be up to ${LIMITS.imageBytes / MEGABYTE} MB.`,
  too_many_hashtags: `Use up to ${LIMITS.postHashtagCount} hashtags.`,
  too_many_pixels: 'That file’s resolution is too high. Try a smaller version.',
  unsupported_media: 'That file is damaged or in a format we can’t show.',
  video_too_large: `Videos can be up to ${LIMITS.videoBytes / MEGABYTE} MB.`,
  video_too_long: `Videos can be up to ${LIMITS.videoSeconds} seconds long.`,
};

export const communityMessages = {
  ...draftRejectionMessages,
  media_unavailable: 'That upload has expired. Add it again.',
  media_unreadable: 'Couldn’t open that file. Try another one.',
  photo_access_denied: 'Allow photo access in Settings',
  upload_missing: 'The upload didn’t finish. Try again.',
};

import type { MediaOutput } from '../../services/api/generated';

const MINIMUM_ASPECT_RATIO = 4 / 5;
const MAXIMUM_ASPECT_RATIO = 16 / 9;

/** Returns width / height, clamped to the range that fits a card. */
export function getFrameAspectRatio({ width, height }: MediaOutput): number {
  return Math.min(Math.max(width / height, MINIMUM_ASPECT_RATIO), MAXIMUM_ASPECT_RATIO);
}

import type { MediaOutput } from '../../services/api/generated';

const TALLEST_ASPECT_RATIO = 4 / 5;
const WIDEST_ASPECT_RATIO = 16 / 9;

/** The media's own aspect ratio, within what fits a card. */
export function getFrameAspectRatio({ width, height }: MediaOutput): number {
  return Math.min(Math.max(width / height, TALLEST_ASPECT_RATIO), WIDEST_ASPECT_RATIO);
}

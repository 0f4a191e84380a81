import type { ImageContentPosition } from 'expo-image';

/** A portrait photo has its faces near the top, which a centred crop would cut off. */
export const CROP_POSITION: ImageContentPosition = { left: '50%', top: '33%' };

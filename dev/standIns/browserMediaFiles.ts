import type { MediaFiles } from '../../src/services/adapters/mediaFiles';

export const browserMediaFiles: MediaFiles = {
  getByteCount: async uri => (await (await fetch(uri)).blob()).size,
};

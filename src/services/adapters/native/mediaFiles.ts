import { File } from 'expo-file-system';
import type { MediaFiles } from '../mediaFiles';

export const mediaFiles: MediaFiles = { getByteCount: async uri => new File(uri).size };

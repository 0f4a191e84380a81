import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import {
  type Asset,
  type ImageLibraryOptions,
  launchImageLibrary,
} from 'react-native-image-picker';
import { CodedError } from '../../api/errors';
import type { MediaFileKind } from '../../api/generated';
import type { LocalMediaFile, MediaFiles } from '../mediaFiles';

const DIRECTORY_NAME = 'picked-media';

// On Android, resizing or a quality below 1 turns a GIF into a still image.
const IOS_PICKER_OPTIONS: Partial<ImageLibraryOptions> = {
  assetRepresentationMode: 'compatible',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.9,
  // The picker reports denied access only with this option.
  includeExtra: true,
};

const DEFAULT_CONTENT_TYPES = { image: 'image/jpeg', video: 'video/mp4' };

function getDirectory(): Directory {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

function getFile(name: string): File {
  return new File(getDirectory(), name);
}

/** The picker leaves its copy in a temporary directory, which the system may clear. */
async function storeAsset(asset: Asset, kind: MediaFileKind): Promise<LocalMediaFile> {
  if (!asset.uri) throw new CodedError('media_unreadable');
  const contentType = asset.type ?? DEFAULT_CONTENT_TYPES[kind];
  // asset.fileName keeps its .heic after Android's conversion to JPEG.
  const name = `${randomUUID()}${Paths.extname(asset.uri)}`;
  await new File(asset.uri).move(getFile(name));
  return {
    name,
    kind,
    contentType,
    byteCount: getFile(name).size,
    durationSeconds: asset.duration,
  };
}

export const mediaFiles: MediaFiles = {
  async pickFiles(kind, selectionLimit) {
    const { assets = [], errorCode } = await launchImageLibrary({
      ...(Platform.OS === 'ios' && IOS_PICKER_OPTIONS),
      mediaType: kind === 'image' ? 'photo' : 'video',
      selectionLimit,
    });
    if (errorCode === 'permission') throw new CodedError('photo_access_denied');
    if (errorCode) throw new CodedError('media_unreadable');
    // Before Android 13 the picker ignores selectionLimit.
    return Promise.all(assets.slice(0, selectionLimit).map(asset => storeAsset(asset, kind)));
  },

  getUri: async name => getFile(name).uri,

  async putFile(file, url, { signal, onProgress }) {
    const { status } = await getFile(file.name).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': file.contentType },
      // A background session waits for the network instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress?.(Number(bytesSent)),
      signal,
    });
    return status;
  },

  listNames: async () =>
    getDirectory()
      .list()
      .map(entry => entry.name),

  async deleteFile(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
};

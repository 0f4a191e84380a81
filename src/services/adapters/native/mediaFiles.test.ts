import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { buildLocalFile } from '../../../../test/factories/posts';
import { mediaFiles } from './mediaFiles';

const mockSizeByUri = new Map();
const mockUpload = jest.fn();

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map(part => part.uri ?? part).join('/');
      this.exists = mockSizeByUri.has(this.uri);
      this.size = mockSizeByUri.get(this.uri) ?? 0;
    }
    create() {}
    upload = mockUpload;
    move = async destination => mockSizeByUri.set(destination.uri, this.size);
    delete() {
      if (!mockSizeByUri.delete(this.uri)) throw new Error(`uri=${this.uri} does not exist`);
    }
  }
  const Paths = { document: 'file:///documents', extname: require('node:path').extname };
  return { Directory: Entry, File: Entry, Paths };
});

const asset = { uri: 'file:///tmp/a.jpg', fileName: 'a.heic', type: 'image/jpg' };

beforeEach(() => {
  mockSizeByUri.clear();
  mockSizeByUri.set(asset.uri, 1_234);
  launchImageLibrary.mockResolvedValue({ assets: [asset] });
});

test('a picked file is moved to the document directory', async () => {
  const [file] = await mediaFiles.pickFiles('image', 1);

  expect(file).toMatchObject({ contentType: 'image/jpg', byteCount: 1_234 });
  expect(await mediaFiles.getUri(file.name)).toMatch(/^file:\/\/\/documents\/.+\.jpg$/);
});

test('assets beyond selectionLimit are dropped', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [asset, asset, asset] });

  expect(await mediaFiles.pickFiles('image', 2)).toHaveLength(2);
});

test('cancelling picks nothing', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await mediaFiles.pickFiles('image', 1)).toEqual([]);
});

test('denied access rejects with its code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(mediaFiles.pickFiles('image', 1)).rejects.toMatchObject({
    code: 'photo_access_denied',
  });
});

test('Android gets no option that would flatten a GIF', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await mediaFiles.pickFiles('image', 3).finally(platform.restore);

  expect(launchImageLibrary).toHaveBeenCalledWith({ mediaType: 'photo', selectionLimit: 3 });
});

test('putFile sends the signed type in a foreground PUT and returns the status', async () => {
  mockUpload.mockResolvedValue({ status: 403 });

  const status = await mediaFiles.putFile(buildLocalFile('a.jpg'), 'https://storage.example', {});

  expect(status).toBe(403);
  expect(mockUpload.mock.lastCall[1]).toMatchObject({
    httpMethod: 'PUT',
    sessionType: 'foreground',
    headers: { 'Content-Type': 'image/jpeg' },
  });
});

test('bigint progress is reported as a number', async () => {
  const onProgress = jest.fn();
  mockUpload.mockResolvedValue({ status: 200 });
  await mediaFiles.putFile(buildLocalFile('a.jpg'), 'https://storage.example', { onProgress });

  mockUpload.mock.lastCall[1].onProgress({ bytesSent: 500n });

  expect(onProgress).toHaveBeenCalledWith(500);
});

test('deleting a missing file succeeds', async () => {
  await expect(mediaFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

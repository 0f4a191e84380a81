import axios from 'axios';
import type { LocalMediaFile, MediaFiles } from '../../src/services/adapters/mediaFiles';
import type { MediaFileKind } from '../../src/services/api/generated';

/** The Cache API keeps files across reloads, as the phone's document directory does. */
const openCache = () => caches.open('fanchant.picked-media');

async function readBlob(name: string): Promise<Blob> {
  const response = await (await openCache()).match(`/${name}`);
  if (!response) throw new Error(`name=${name} is not a stored file`);
  return response.blob();
}

function openFileChooser(kind: MediaFileKind, selectionLimit: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: `${kind}/*`, multiple: selectionLimit > 1 });
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, selectionLimit));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

function readDurationSeconds(file: File): Promise<number | undefined> {
  const video = document.createElement('video');
  video.src = URL.createObjectURL(file);
  return new Promise<number | undefined>(resolve => {
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => resolve(undefined);
  }).finally(() => URL.revokeObjectURL(video.src));
}

async function storeFile(file: File, kind: MediaFileKind): Promise<LocalMediaFile> {
  const name = crypto.randomUUID();
  await (await openCache()).put(`/${name}`, new Response(file));
  const durationSeconds = kind === 'video' ? await readDurationSeconds(file) : undefined;
  return { name, kind, contentType: file.type, byteCount: file.size, durationSeconds };
}

export const browserMediaFiles: MediaFiles = {
  async pickFiles(kind, selectionLimit) {
    const files = await openFileChooser(kind, selectionLimit);
    return Promise.all(files.map(file => storeFile(file, kind)));
  },

  getUri: async name => URL.createObjectURL(await readBlob(name)),

  async putFile(file, url, { signal, onProgress }) {
    const { status } = await axios.put(url, await readBlob(file.name), {
      headers: { 'Content-Type': file.contentType },
      onUploadProgress: ({ loaded }) => onProgress?.(loaded),
      validateStatus: null,
      signal,
    });
    return status;
  },

  async listNames() {
    const requests = await (await openCache()).keys();
    return requests.map(request => new URL(request.url).pathname.slice(1));
  },

  async deleteFile(name) {
    await (await openCache()).delete(`/${name}`);
  },
};

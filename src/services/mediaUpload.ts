import type { LocalMediaFile, MediaFiles, TransferOptions } from './adapters/mediaFiles';
import { CodedError } from './api/errors';
import {
  confirmUpload,
  createUpload,
  type MediaOutput,
  type MediaPurpose,
  type UploadOutput,
} from './api/generated';

// The server converts the file before it answers.
const CONFIRM_TIMEOUT_MS = 120_000;

export async function requestUpload(
  { contentType, byteCount }: LocalMediaFile,
  purpose: MediaPurpose,
): Promise<UploadOutput> {
  const body = { purpose, contentType, byteCount };
  return (await createUpload({ body })).data;
}

/** PUTs file to the upload's URL, then confirms it. */
export async function transferFile(
  mediaFiles: MediaFiles,
  file: LocalMediaFile,
  { key, uploadUrl }: UploadOutput,
  options: TransferOptions = {},
): Promise<MediaOutput> {
  const status = await mediaFiles.putFile(file, uploadUrl, options).catch(() => {
    throw new CodedError('unreachable');
  });
  if (status !== 200) throw new CodedError('upload_missing');
  const { data } = await confirmUpload({
    path: { key },
    signal: options.signal,
    timeout: CONFIRM_TIMEOUT_MS,
  });
  return data;
}

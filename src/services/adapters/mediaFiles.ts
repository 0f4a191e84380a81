import type { MediaFileKind } from '../api/generated';

/** A picked photo or video in the app's own storage. It is kept until it is deleted. */
export interface LocalMediaFile {
  /** The file's identity. Its URI is not stored, because iOS moves the directory on an update. */
  name: string;
  kind: MediaFileKind;
  contentType: string;
  byteCount: number;
  durationSeconds?: number;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (sentByteCount: number) => void;
}

export interface MediaFiles {
  /** Resolves to [] when the user cancels. Rejects with the code photo_access_denied. */
  pickFiles: (kind: MediaFileKind, selectionLimit: number) => Promise<LocalMediaFile[]>;
  getUri: (name: string) => Promise<string>;
  /** PUTs the file to url and resolves to the HTTP status. */
  putFile: (file: LocalMediaFile, url: string, options: TransferOptions) => Promise<number>;
  listNames: () => Promise<string[]>;
  deleteFile: (name: string) => Promise<void>;
}

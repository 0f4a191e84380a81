import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { PostDraft } from './postDraftStore';
import { subscribeToSignOut } from './sessionStore';
import { createPersistedStore } from './storedState';

/** A submitted draft that is not live yet. */
export interface PostUpload {
  clientPostId: string;
  userId: string;
  draft: PostDraft;
  /** One key per file of the draft, once the server has issued them. */
  mediaKeys?: string[];
  postId?: string;
  confirmedFileCount: number;
  /** Set while the upload waits for Retry. */
  errorCode?: string;
}

export const usePostUploadStore = createPersistedStore<{ uploads: PostUpload[] }>('postUploads', {
  uploads: [],
});

/** The progress of the file in transfer. It changes too often to be persisted. */
export const useTransferStore = create(() => ({ fileName: '', sentByteCount: 0 }));

export function queuePostUpload(userId: string, draft: PostDraft): void {
  const upload = { clientPostId: randomUUID(), userId, draft, confirmedFileCount: 0 };
  usePostUploadStore.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function updatePostUpload(clientPostId: string, changes: Partial<PostUpload>): void {
  usePostUploadStore.setState(({ uploads }) => ({
    uploads: uploads.map(upload =>
      upload.clientPostId === clientPostId ? { ...upload, ...changes } : upload,
    ),
  }));
}

export function removePostUpload(clientPostId: string): void {
  usePostUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter(upload => upload.clientPostId !== clientPostId),
  }));
}

subscribeToSignOut(userId =>
  usePostUploadStore.setState(({ uploads }) => ({
    uploads: uploads.filter(upload => upload.userId !== userId),
  })),
);

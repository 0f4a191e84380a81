import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAdapters } from '../../context/AdaptersContext';
import type { MediaFiles } from '../../services/adapters/mediaFiles';
import { getErrorCode } from '../../services/api/errors';
import { failPostUpload } from '../../services/api/generated';
import { invalidateOperations } from '../../services/api/queryCache';
import { showErrorToast, showToast } from '../../services/toasts';
import {
  type PostUpload,
  removePostUpload,
  updatePostUpload,
  usePostUploadStore,
  useTransferStore,
} from '../../stores/postUploadStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { useIsOnline } from '../useIsOnline';
import { sendPostUpload } from './sendPostUpload';

/** The signed-in account's uploads, oldest first. */
export function usePostUploads(): PostUpload[] {
  const userId = useCurrentUserId();
  return usePostUploadStore(
    useShallow(state => state.uploads.filter(upload => upload.userId === userId)),
  );
}

function stopUpload(upload: PostUpload, errorCode: string): void {
  updatePostUpload(upload.clientPostId, { errorCode });
  showErrorToast('Your post didn’t upload');
}

async function runUpload(mediaFiles: MediaFiles, upload: PostUpload, signal: AbortSignal) {
  useTransferStore.setState({ sentByteCount: 0 });
  try {
    await sendPostUpload(mediaFiles, upload, signal);
    removePostUpload(upload.clientPostId);
    showToast('Your post is live');
    void invalidateOperations('listPosts', 'getPost', 'getProfile');
  } catch (error) {
    if (!signal.aborted) stopUpload(upload, getErrorCode(error));
  }
}

/** Reports each upload with an errorCode to the server while isOnline is true. */
function useFailureReports(uploads: PostUpload[], isOnline: boolean): void {
  const failedPostIds = uploads.flatMap(({ errorCode, postId }) => (errorCode && postId) || []);
  const reportFailures = useEffectEvent(() =>
    // A lost report is harmless: the server fails stalled uploads by itself.
    Promise.allSettled(failedPostIds.map(id => failPostUpload({ path: { id } }))),
  );

  useEffect(() => {
    if (isOnline) void reportFailures();
  }, [isOnline, failedPostIds.length]);
}

/** Sends one upload at a time. Removing it, going offline or ending the session aborts it. */
export function usePostUploadQueue(): void {
  const { mediaFiles } = useAdapters();
  const isOnline = useIsOnline();
  const uploads = usePostUploads();
  const activeUpload = uploads.find(upload => !upload.errorCode);

  const startActiveUpload = useEffectEvent((signal: AbortSignal) => {
    if (!activeUpload) return;
    if (isOnline) void runUpload(mediaFiles, activeUpload, signal);
    else stopUpload(activeUpload, 'unreachable');
  });

  useEffect(() => {
    const controller = new AbortController();
    startActiveUpload(controller.signal);
    return () => controller.abort();
  }, [activeUpload?.clientPostId, isOnline]);
  useFailureReports(uploads, isOnline);
}

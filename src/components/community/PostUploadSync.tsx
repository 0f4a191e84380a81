import { useDraftFileCleanup } from '../../hooks/community/useDraftFileCleanup';
import { usePostUploadQueue } from '../../hooks/community/usePostUploadQueue';

/** Keeps posts uploading whichever screen is open. */
export function PostUploadSync() {
  usePostUploadQueue();
  useDraftFileCleanup();
  return null;
}

import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useAdapters } from '../../context/AdaptersContext';
import type { LocalMediaFile } from '../../services/adapters/mediaFiles';
import { CodedError, getErrorCode, getErrorMessage } from '../../services/api/errors';
import type { MediaFileKind } from '../../services/api/generated';
import { LIMITS } from '../../services/api/limits';
import type { PostDraft } from '../../stores/postDraftStore';

/** Finds, before any byte is sent, the limit for which the server would reject file. */
function findLimitError({ kind, byteCount, durationSeconds = 0 }: LocalMediaFile) {
  if (byteCount === 0) return new CodedError('unsupported_media');
  if (kind === 'image' && byteCount > LIMITS.imageBytes) return new CodedError('image_too_large');
  if (Math.round(durationSeconds) > LIMITS.videoSeconds) return new CodedError('video_too_long');
  if (byteCount > LIMITS.videoBytes) return new CodedError('video_too_large');
  return undefined;
}

export function useDraftFiles({ control, getValues }: UseFormReturn<PostDraft>) {
  const { mediaFiles } = useAdapters();
  const { field, fieldState } = useController({ control, name: 'files' });
  const [isPicking, setIsPicking] = useState(false);
  const [pickError, setPickError] = useState<unknown>();
  const files = field.value;

  async function addFiles(kind: MediaFileKind) {
    setIsPicking(true);
    try {
      const selectionLimit = kind === 'video' ? 1 : LIMITS.postImageCount - files.length;
      const pickedFiles = await mediaFiles.pickFiles(kind, selectionLimit);
      const rejectedFiles = pickedFiles.filter(findLimitError);
      const acceptedFiles = pickedFiles.filter(file => !rejectedFiles.includes(file));
      // The fan can remove or move photos while the picked ones load.
      field.onChange([...getValues('files'), ...acceptedFiles]);
      setPickError(rejectedFiles.map(findLimitError)[0]);
      await Promise.all(rejectedFiles.map(file => mediaFiles.deleteFile(file.name)));
    } catch (error) {
      setPickError(error);
    }
    setIsPicking(false);
  }

  function removeFile(file: LocalMediaFile) {
    setPickError(undefined);
    field.onChange(files.filter(other => other !== file));
  }

  function moveFile(file: LocalMediaFile, newIndex: number) {
    const others = files.filter(other => other !== file);
    field.onChange([...others.slice(0, newIndex), file, ...others.slice(newIndex)]);
  }

  return {
    files,
    focusRef: field.ref,
    isPicking,
    isAccessDenied: getErrorCode(pickError) === 'photo_access_denied',
    errorMessage: pickError ? getErrorMessage(pickError) : fieldState.error?.message,
    addFiles,
    removeFile,
    moveFile,
  };
}

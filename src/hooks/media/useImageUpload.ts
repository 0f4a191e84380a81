import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import type { LocalMediaFile } from '../../services/adapters/mediaFiles';
import { getErrorCode, getErrorMessage } from '../../services/api/errors';
import type { MediaOutput, MediaPurpose } from '../../services/api/generated';
import { requestUpload, transferFile } from '../../services/mediaUpload';
import { showErrorToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/confirmationStore';

interface ImageUpload {
  /** Resolves to null when the user cancels, or after a failure has been shown to them. */
  pickAndUploadImage: () => Promise<MediaOutput | null>;
  isUploading: boolean;
  /** The sent fraction of the file's bytes. */
  progress: number;
}

function getUploadKey(purpose: MediaPurpose) {
  return ['imageUpload', purpose];
}

export function useIsUploadingImage(purpose: MediaPurpose): boolean {
  return useIsMutating({ mutationKey: getUploadKey(purpose) }) > 0;
}

async function showUploadError(error: unknown): Promise<void> {
  if (getErrorCode(error) !== 'photo_access_denied') return showErrorToast(getErrorMessage(error));
  const shouldOpenSettings = await requestConfirmation({
    title: getErrorMessage(error),
    message: 'Fanchant only uploads the photos that you choose.',
    confirmLabel: 'Open Settings',
  });
  if (shouldOpenSettings) await Linking.openSettings();
}

/** Picks, uploads and confirms one image. The caller attaches its key to a row. */
export function useImageUpload(purpose: MediaPurpose): ImageUpload {
  const { mediaFiles } = useAdapters();
  const [progress, setProgress] = useState(0);
  const upload = useMutation({
    mutationKey: getUploadKey(purpose),
    mutationFn: async (file: LocalMediaFile) =>
      transferFile(mediaFiles, file, await requestUpload(file, purpose), {
        onProgress: sentByteCount => setProgress(sentByteCount / file.byteCount),
      }),
    onMutate: () => setProgress(0),
    onSettled: (_media, _error, file) => mediaFiles.deleteFile(file.name),
    meta: { hasInlineError: true },
  });

  async function pickAndUploadImage() {
    try {
      const [file] = await mediaFiles.pickFiles('image', 1);
      return file ? await upload.mutateAsync(file) : null;
    } catch (error) {
      void showUploadError(error);
      return null;
    }
  }

  return { pickAndUploadImage, isUploading: upload.isPending, progress };
}

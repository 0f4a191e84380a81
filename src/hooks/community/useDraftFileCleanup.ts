import { useEffect } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import type { MediaFiles } from '../../services/adapters/mediaFiles';
import { usePostDraftStore } from '../../stores/postDraftStore';
import { usePostUploadStore } from '../../stores/postUploadStore';

function listReferencedFileNames(): string[] {
  const drafts = [
    ...Object.values(usePostDraftStore.getState().draftByUserId),
    ...usePostUploadStore.getState().uploads.map(upload => upload.draft),
  ];
  return drafts.flatMap(draft => draft?.files ?? []).map(file => file.name);
}

function deleteUnusedFiles(mediaFiles: MediaFiles, names: string[]): void {
  const referencedNames = listReferencedFileNames();
  const unusedNames = names.filter(name => !referencedNames.includes(name));
  // The next start repeats a deletion that fails.
  void Promise.allSettled(unusedNames.map(name => mediaFiles.deleteFile(name)));
}

/**
 * Deletes a picked file once no draft or upload holds it. To move a draft between the two stores,
 * add it to one before removing it from the other.
 */
export function useDraftFileCleanup(): void {
  const { mediaFiles } = useAdapters();

  useEffect(() => {
    let previousNames = listReferencedFileNames();
    function handleChange() {
      deleteUnusedFiles(mediaFiles, previousNames);
      previousNames = listReferencedFileNames();
    }
    void mediaFiles.listNames().then(names => deleteUnusedFiles(mediaFiles, names));
    const unsubscribeFromDrafts = usePostDraftStore.subscribe(handleChange);
    const unsubscribeFromUploads = usePostUploadStore.subscribe(handleChange);
    return () => {
      unsubscribeFromDrafts();
      unsubscribeFromUploads();
    };
  }, [mediaFiles]);
}

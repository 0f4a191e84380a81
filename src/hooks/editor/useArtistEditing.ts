import { useMutation } from '@tanstack/react-query';
import {
  archiveArtist,
  type ArtistInput,
  createArtist,
  restoreArtist,
  updateArtist,
} from '../../services/api/generated';
import { queryClient } from '../../services/api/queryClient';
import { showToast } from '../../services/toasts';

/** An artist appears on most screens, so every cached query may be out of date. */
function reportChange(message: string): void {
  showToast(message);
  void queryClient.invalidateQueries();
}

/** Creates an artist when artistId is undefined. */
export function useSaveArtist(artistId?: string) {
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (body: ArtistInput) =>
      artistId ? updateArtist({ path: { id: artistId }, body }) : createArtist({ body }),
    onSuccess: () => reportChange(artistId ? 'Artist saved' : 'Artist added'),
  });
}

export function useArtistArchiving() {
  return useMutation({
    mutationFn: ({ id, isArchived }: { id: string; isArchived: boolean }) =>
      isArchived ? archiveArtist({ path: { id } }) : restoreArtist({ path: { id } }),
    onSuccess: (_, { isArchived }) =>
      reportChange(isArchived ? 'Artist archived' : 'Artist restored'),
  });
}

import { useMutation } from '@tanstack/react-query';
import {
  archiveArtist,
  type ArtistInput,
  createArtist,
  restoreArtist,
  updateArtist,
} from '../../services/api/generated';
import { invalidateAllAndNotify } from './mutationSuccess';

/** Creates an artist when artistId is undefined. */
export function useSaveArtist(artistId?: string) {
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (body: ArtistInput) =>
      artistId ? updateArtist({ path: { id: artistId }, body }) : createArtist({ body }),
    onSuccess: () => invalidateAllAndNotify(artistId ? 'Artist saved' : 'Artist added'),
  });
}

export function useArtistArchiving() {
  return useMutation({
    mutationFn: ({ id, isArchived }: { id: string; isArchived: boolean }) =>
      isArchived ? archiveArtist({ path: { id } }) : restoreArtist({ path: { id } }),
    onSuccess: (_, { isArchived }) =>
      invalidateAllAndNotify(isArchived ? 'Artist archived' : 'Artist restored'),
  });
}

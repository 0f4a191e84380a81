import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  type AlbumDetail,
  type AlbumInput,
  createAlbum,
  deleteAlbum,
  updateAlbum,
} from '../../services/api/generated';
import { zAlbumKind } from '../../services/api/generated/zod.gen';
import { LIMITS } from '../../services/api/limits';
import {
  formatTrackLength,
  isReleaseDate,
  parseTrackLength,
} from '../../services/music/albumFormats';
import { buildImageFieldValue, getImageKey, imageFieldSchema } from '../../utils/imageField';
import { createTextSchema } from '../../utils/textLength';
import { invalidateAndNotify } from './mutationSuccess';

export const EMPTY_TRACK = { title: '', duration: '' };

/** Turns "2024. 5. 27." and "2024/5/27" into "2024-05-27". */
function normalizeReleaseDate(text: string): string {
  const parts = text.split(/[\s./년월일-]+/).filter(Boolean);
  return parts.map(part => part.padStart(2, '0')).join('-');
}

const trackSchema = z.object({
  title: createTextSchema(LIMITS.titleLength, 'Enter the title'),
  duration: z
    .string()
    .trim()
    .overwrite(text => text.replace(/[.\s]/, ':'))
    .refine(text => text === '' || parseTrackLength(text) !== null, 'Like 3:25'),
});

const schema = z.object({
  cover: imageFieldSchema,
  title: createTextSchema(LIMITS.titleLength, 'Give the album a title'),
  kind: zAlbumKind,
  releaseDate: z
    .string()
    .overwrite(normalizeReleaseDate)
    .refine(isReleaseDate, 'Write it like 2024-05-27, 2024-05 or 2024'),
  tracks: z.array(trackSchema).max(LIMITS.albumTrackCount),
});

export type AlbumValues = z.infer<typeof schema>;

function getDefaultValues(album: AlbumDetail | undefined): AlbumValues {
  if (!album) return { cover: null, title: '', kind: 'ep', releaseDate: '', tracks: [EMPTY_TRACK] };
  return {
    cover: buildImageFieldValue(album.coverUrl),
    title: album.title,
    kind: album.kind,
    releaseDate: album.releaseDate,
    tracks: album.tracks.map(({ title, durationSeconds }) => ({
      title,
      duration: formatTrackLength(durationSeconds),
    })),
  };
}

function buildAlbumInput({ cover, tracks, ...fields }: AlbumValues): AlbumInput {
  return {
    ...fields,
    // null removes the cover, and undefined keeps it.
    coverKey: getImageKey(cover),
    tracks: tracks.map(({ title, duration }) => ({
      title,
      durationSeconds: parseTrackLength(duration),
    })),
  };
}

/** Edits album, or creates one for artistId when it is undefined. */
export function useAlbumForm(artistId: string, album: AlbumDetail | undefined) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: getDefaultValues(album) });
  const saving = useMutation({
    mutationFn: (values: AlbumValues) =>
      album
        ? updateAlbum({ path: { id: album.id }, body: buildAlbumInput(values) })
        : createAlbum({ body: { ...buildAlbumInput(values), artistId } }),
    onSuccess: () =>
      invalidateAndNotify(album ? 'Album saved' : 'Album added', [
        'listAlbums',
        'getAlbum',
        'listSongs',
      ]),
    meta: { hasInlineError: true },
  });
  const deletion = useMutation({
    mutationFn: (id: string) => deleteAlbum({ path: { id } }),
    onSuccess: () => invalidateAndNotify('Album deleted', ['listAlbums', 'listSongs']),
  });

  return { form, saveAlbum: saving.mutateAsync, deletion };
}

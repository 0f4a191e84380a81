import { useQuery } from '@tanstack/react-query';
import { ArtistForm } from '../../components/editor/artists/ArtistForm';
import { StoredRecordLoader } from '../../components/editor/StoredRecordLoader';
import { getEditorArtistOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '../../types/navigation';

export function EditorArtistFormScreen({ route }: ScreenProps<'EditorArtistForm'>) {
  const { artistId } = route.params;
  return artistId ? <StoredArtistForm artistId={artistId} /> : <ArtistForm />;
}

function StoredArtistForm({ artistId }: { artistId: string }) {
  // The form reads its values once, so it must not start from a cached copy.
  const query = useQuery({ ...getEditorArtistOptions({ path: { id: artistId } }), gcTime: 0 });

  return (
    <StoredRecordLoader title="Edit artist" query={query}>
      {artist => <ArtistForm artist={artist} />}
    </StoredRecordLoader>
  );
}

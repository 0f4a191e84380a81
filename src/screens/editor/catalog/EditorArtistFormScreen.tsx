import { RecordLoader } from '../../../components/editor/RecordLoader';
import { ArtistForm } from '../../../components/editor/artists/ArtistForm';
import { getEditorArtistOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '../../../types/navigation';

export function EditorArtistFormScreen({ route }: ScreenProps<'EditorArtistForm'>) {
  const { artistId } = route.params;

  if (!artistId) return <ArtistForm />;
  return (
    <RecordLoader
      title="Edit artist"
      queryOptions={getEditorArtistOptions({ path: { id: artistId } })}
    >
      {artist => <ArtistForm artist={artist} />}
    </RecordLoader>
  );
}

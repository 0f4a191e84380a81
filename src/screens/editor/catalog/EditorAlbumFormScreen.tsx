import { DeleteRecordButton } from '../../../components/editor/DeleteRecordButton';
import { RecordLoader } from '../../../components/editor/RecordLoader';
import { TrackListField } from '../../../components/editor/albums/TrackListField';
import { FormChoiceField } from '../../../components/forms/FormChoiceField';
import { FormImageField } from '../../../components/forms/FormImageField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { useAlbumForm } from '../../../hooks/editor/useAlbumForm';
import type { AlbumDetail } from '../../../services/api/generated';
import { getAlbumOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import { LIMITS } from '../../../services/api/limits';
import { ALBUM_KIND_LABELS } from '../../../services/music/albumFormats';
import type { ScreenProps } from '../../../types/navigation';

const KIND_OPTIONS = Object.entries(ALBUM_KIND_LABELS).map(([value, label]) => ({ value, label }));

export function EditorAlbumFormScreen({ route }: ScreenProps<'EditorAlbumForm'>) {
  const { artistId, albumId } = route.params;

  if (!albumId) return <AlbumForm artistId={artistId} />;
  return (
    <RecordLoader title="Edit album" queryOptions={getAlbumOptions({ path: { id: albumId } })}>
      {album => <AlbumForm artistId={artistId} album={album} />}
    </RecordLoader>
  );
}

function AlbumForm({ artistId, album }: { artistId: string; album?: AlbumDetail }) {
  const { form, saveAlbum, deletion } = useAlbumForm(artistId, album);
  const { control } = form;

  return (
    <FormScreen
      title={album ? 'Edit album' : 'New album'}
      form={form}
      onSubmit={saveAlbum}
      shouldClose={deletion.isSuccess}
    >
      <FormImageField
        control={control}
        name="cover"
        label="Cover"
        shape="square"
        hint="Without one, fans see a sleeve in the artist’s colors."
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        maximumLength={LIMITS.titleLength}
      />
      <FormChoiceField control={control} name="kind" label="Kind" options={KIND_OPTIONS} />
      <FormTextField
        control={control}
        name="releaseDate"
        label="Release date"
        placeholder="YYYY-MM-DD"
        hint="The day and the month are optional."
        keyboardType="numbers-and-punctuation"
      />
      <SectionTitle title="Tracks" />
      <TrackListField control={control} />
      {album && (
        <DeleteRecordButton
          recordName="album"
          isDeleting={deletion.isPending}
          onDelete={() => deletion.mutate(album.id)}
        />
      )}
    </FormScreen>
  );
}

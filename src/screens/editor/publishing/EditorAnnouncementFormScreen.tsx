import { DeleteRecordButton } from '../../../components/editor/DeleteRecordButton';
import { RecordLoader } from '../../../components/editor/RecordLoader';
import { FormArtistField } from '../../../components/forms/FormArtistField';
import { FormKstField } from '../../../components/forms/FormKstField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useAnnouncementForm } from '../../../hooks/editor/useAnnouncementForm';
import type { AnnouncementOutput } from '../../../services/api/generated';
import { getEditorAnnouncementOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import { LIMITS } from '../../../services/api/limits';
import type { ScreenProps } from '../../../types/navigation';

export function EditorAnnouncementFormScreen({ route }: ScreenProps<'EditorAnnouncementForm'>) {
  const { announcementId } = route.params;

  if (!announcementId) return <AnnouncementForm />;
  return (
    <RecordLoader
      title="Announcement"
      queryOptions={getEditorAnnouncementOptions({ path: { id: announcementId } })}
    >
      {announcement => <AnnouncementForm announcement={announcement} />}
    </RecordLoader>
  );
}

function AnnouncementForm({ announcement }: { announcement?: AnnouncementOutput }) {
  const { form, saveAnnouncement, deletion } = useAnnouncementForm(announcement);

  return (
    <FormScreen
      title="Announcement"
      submitLabel={announcement ? 'Save' : 'Pin'}
      form={form}
      onSubmit={saveAnnouncement}
      shouldClose={deletion.isSuccess}
    >
      <FormArtistField control={form.control} name="artistId" label="Artist" />
      <FormTextField
        control={form.control}
        name="text"
        label="Text"
        hint="The Artists tab shows the first three lines, and the artist’s page all of it."
        maximumLength={LIMITS.noteLength}
        multiline
      />
      <FormKstField control={form.control} name="pinnedUntil" label="Pinned until" />
      {announcement && (
        <DeleteRecordButton
          recordName="announcement"
          isDeleting={deletion.isPending}
          onDelete={() => deletion.mutate(announcement.id)}
        />
      )}
    </FormScreen>
  );
}

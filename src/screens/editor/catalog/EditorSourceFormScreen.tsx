import { DeleteRecordButton } from '../../../components/editor/DeleteRecordButton';
import { RecordLoader } from '../../../components/editor/RecordLoader';
import { FormUrlField } from '../../../components/editor/sources/FormUrlField';
import { SourcePreview } from '../../../components/editor/sources/SourcePreview';
import { SourceStatusCard } from '../../../components/editor/sources/SourceStatusCard';
import { SOURCE_TYPE_OPTIONS } from '../../../components/editor/sources/sourceDisplay';
import { FormArtistField } from '../../../components/forms/FormArtistField';
import { FormChoiceField } from '../../../components/forms/FormChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListGroup } from '../../../components/ui/ListGroup';
import { useSourceForm } from '../../../hooks/editor/useSourceForm';
import type { SourceOutput } from '../../../services/api/generated';
import { getSourceOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import { LIMITS } from '../../../services/api/limits';
import type { ScreenProps } from '../../../types/navigation';

const TIME_ZONE_OPTIONS = [
  { value: 'Asia/Seoul', label: 'Seoul' },
  { value: 'Asia/Singapore', label: 'Singapore' },
  { value: 'UTC', label: 'UTC' },
  { value: 'America/New_York', label: 'New York' },
  { value: 'America/Los_Angeles', label: 'Los Angeles' },
];

export function EditorSourceFormScreen({ route }: ScreenProps<'EditorSourceForm'>) {
  const { sourceId } = route.params;

  if (!sourceId) return <SourceForm />;
  return (
    <RecordLoader title="Edit source" queryOptions={getSourceOptions({ path: { id: sourceId } })}>
      {source => <SourceForm source={source} />}
    </RecordLoader>
  );
}

function SourceForm({ source }: { source?: SourceOutput }) {
  const { form, preview, requestPreview, saveSource, deletion } = useSourceForm(source);
  const { control } = form;

  return (
    <FormScreen
      title={source ? 'Edit source' : 'New source'}
      submitLabel={source ? 'Save' : 'Add'}
      form={form}
      onSubmit={saveSource}
      shouldClose={deletion.isSuccess}
    >
      {source && <SourceStatusCard source={source} />}
      <FormUrlField
        control={control}
        name="url"
        label="Feed address"
        hint="An RSS or Atom feed. For a site without one, use Add link."
        previewLabel="Preview"
        preview={preview}
        onPreview={requestPreview}
      />
      {preview.data && <SourcePreview preview={preview.data} />}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Fans see it on every item from this source."
        maximumLength={LIMITS.nameLength}
      />
      <FormChoiceField
        control={control}
        name="sourceType"
        label="Type"
        options={SOURCE_TYPE_OPTIONS}
      />
      <FormArtistField
        control={control}
        name="artistId"
        label="Artist (optional)"
        hint="For a feed about one artist. Every item gets this tag."
      />
      <FormChoiceField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Used only when the feed’s dates don’t name one."
        options={TIME_ZONE_OPTIONS}
      />
      <ListGroup title="Options">
        <FormSwitchRow
          control={control}
          name="dropsUntaggedEntries"
          label="Skip items without an artist"
          hint="Otherwise they go to Entertainment"
        />
        <FormSwitchRow
          control={control}
          name="ignoresEngagement"
          label="Ignore the site’s counts"
          hint="Its views and comments won’t affect Trending"
        />
        {source && (
          <FormSwitchRow
            control={control}
            name="isPaused"
            label="Pause this source"
            hint="No new items arrive, and earlier ones stay"
          />
        )}
      </ListGroup>
      {source && (
        <DeleteRecordButton
          recordName="source"
          confirmationMessage="No new items will arrive from it. The ones already in the feed stay."
          isDeleting={deletion.isPending}
          onDelete={() => deletion.mutate(source.id)}
        />
      )}
    </FormScreen>
  );
}

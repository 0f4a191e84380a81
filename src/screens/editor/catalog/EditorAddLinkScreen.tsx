import { MEDIA_KIND_LABELS } from '../../../components/content/mediaKindLabels';
import { FormUrlField } from '../../../components/editor/sources/FormUrlField';
import { SOURCE_TYPE_OPTIONS } from '../../../components/editor/sources/sourceDisplay';
import { FormArtistListField } from '../../../components/forms/FormArtistField';
import { FormChoiceField } from '../../../components/forms/FormChoiceField';
import { FormImageField } from '../../../components/forms/FormImageField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useLinkForm } from '../../../hooks/editor/useLinkForm';
import { LIMITS } from '../../../services/api/limits';

const MEDIA_KIND_OPTIONS = Object.entries(MEDIA_KIND_LABELS).map(([value, label]) => ({
  value,
  label,
}));

export function EditorAddLinkScreen() {
  const { form, preview, requestPreview, saveLink } = useLinkForm();
  const { control } = form;

  return (
    <FormScreen title="Add link" submitLabel="Publish" form={form} onSubmit={saveLink}>
      <FormUrlField
        control={control}
        name="url"
        label="Link"
        hint="A post, article or video from a site without a feed."
        previewLabel="Fill in from the page"
        preview={preview}
        onPreview={requestPreview}
      />
      <FormTextField
        control={control}
        name="title"
        label="Headline"
        maximumLength={LIMITS.titleLength}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        minimumLineCount={2}
      />
      <FormImageField control={control} name="image" label="Image" />
      <FormArtistListField
        control={control}
        name="artistIds"
        label="Artists"
        hint="With none, it goes to Entertainment."
        maximumCount={LIMITS.itemArtistCount}
      />
      <FormChoiceField
        control={control}
        name="mediaKind"
        label="Kind"
        options={MEDIA_KIND_OPTIONS}
      />
      <FormTextField
        control={control}
        name="sourceName"
        label="Published by"
        maximumLength={LIMITS.nameLength}
        autoCapitalize="words"
        enterKeyHint="next"
      />
      <FormChoiceField
        control={control}
        name="sourceType"
        label="Source type"
        options={SOURCE_TYPE_OPTIONS}
      />
      <FormTextField
        control={control}
        name="summary"
        label="Summary (optional)"
        maximumLength={LIMITS.noteLength}
        multiline
      />
    </FormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useArtistArchiving, useSaveArtist } from '../../../hooks/editor/useArtistEditing';
import type { EditorArtistOutput } from '../../../services/api/generated';
import { FormChoiceField } from '../../forms/FormChoiceField';
import { FormDateField } from '../../forms/FormDateField';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { ArchiveArtistButton } from './ArchiveArtistButton';
import { ArtistAppearanceFields } from './ArtistAppearanceFields';
import { ArtistPreview } from './ArtistPreview';
import { MemberListFields } from './MemberListFields';
import { artistFormSchema, buildArtistInput, buildArtistValues } from './artistFormValues';

const TYPE_OPTIONS = [
  { value: 'group', label: 'Group' },
  { value: 'solo', label: 'Soloist' },
];

/** Adds an artist when artist is undefined. */
export function ArtistForm({ artist }: { artist?: EditorArtistOutput }) {
  const form = useForm({
    resolver: zodResolver(artistFormSchema),
    defaultValues: buildArtistValues(artist),
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const hasMembers = useWatch({ control, name: 'members', compute: members => members.length > 0 });
  const saving = useSaveArtist(artist?.id);
  const archiving = useArtistArchiving();
  const isPerformer = type !== 'entertainment';

  return (
    <FormScreen
      title={artist ? 'Edit artist' : 'New artist'}
      form={form}
      onSubmit={values => saving.mutateAsync(buildArtistInput(values))}
      shouldClose={archiving.isSuccess}
    >
      <ArtistPreview form={form} />
      {isPerformer && !hasMembers && (
        <FormChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Use the official casing, like aespa or TWICE."
        enterKeyHint="next"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="koreanName"
        label="Name in Hangul"
        enterKeyHint="next"
      />
      <FormTextField
        control={control}
        name="aliases"
        label="Other names"
        hint="Separate with commas. Stories from the last 30 days that use any of the names get this artist’s tag."
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isPerformer && (
        <>
          <FormTextField control={control} name="fandomName" label="Fandom" autoCorrect={false} />
          <FormDateField control={control} name="debutDate" label="Debut date" isOptional />
          {type === 'solo' && (
            <FormDateField control={control} name="birthDate" label="Birthday" isOptional />
          )}
          <FormTextField
            control={control}
            name="musicCatalogId"
            label="Music catalog ID"
            hint="Optional. Albums are imported with it."
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
      <ArtistAppearanceFields form={form} />
      {type === 'group' && <MemberListFields form={form} />}
      {artist && isPerformer && (
        <ArchiveArtistButton
          artist={artist}
          onChange={isArchived => archiving.mutate({ id: artist.id, isArchived })}
        />
      )}
    </FormScreen>
  );
}

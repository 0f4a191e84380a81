import { zodResolver } from '@hookform/resolvers/zod';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type Control, useForm } from 'react-hook-form';
import { useSaveGiveaway } from '../../../hooks/editor/useGiveawayEditing';
import type { GiveawayOutput } from '../../../services/api/generated';
import { LIMITS } from '../../../services/api/limits';
import { FormArtistField } from '../../forms/FormArtistField';
import { FormImageField } from '../../forms/FormImageField';
import { FormKstField } from '../../forms/FormKstField';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import {
  buildGiveawayInput,
  draftGiveawayFormSchema,
  getGiveawayFormValues,
  giveawayFormSchema,
  type GiveawayFormValues,
} from './giveawayFormValues';

function DraftOnlyFields({ control }: { control: Control<GiveawayFormValues> }) {
  return (
    <>
      <FormTextField
        control={control}
        name="prize"
        label="Prize"
        hint="What each winner receives."
        maximumLength={LIMITS.noteLength}
        multiline
        minimumLineCount={3}
      />
      <FormTextField control={control} name="winnerCount" label="Winners" inputMode="numeric" />
      <FormKstField control={control} name="endsAt" label="Closing" />
      <FormTextField
        control={control}
        name="rules"
        label="Official rules"
        hint="The app stores require rules that name the sponsor and say that Apple and Google aren’t involved."
        maximumLength={LIMITS.rulesLength}
        multiline
        minimumLineCount={12}
      />
    </>
  );
}

export function GiveawayForm({ giveaway }: { giveaway?: GiveawayOutput }) {
  const isDraft = !giveaway || giveaway.status === 'draft';
  const saveGiveaway = useSaveGiveaway(giveaway?.id);
  const form = useForm({
    resolver: zodResolver(isDraft ? draftGiveawayFormSchema : giveawayFormSchema),
    defaultValues: getGiveawayFormValues(giveaway),
  });
  const { control } = form;

  return (
    <FormScreen
      title={giveaway ? 'Edit giveaway' : 'New giveaway'}
      form={form}
      onSubmit={values => saveGiveaway(buildGiveawayInput(values))}
    >
      <FormImageField
        control={control}
        name="image"
        label="Picture"
        hint="Without one, fans see a gift in the artist’s colors."
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        maximumLength={LIMITS.titleLength}
        enterKeyHint={isDraft ? 'next' : 'done'}
      />
      <FormArtistField control={control} name="artistId" label="Artist (optional)" />
      {isDraft ? (
        <DraftOnlyFields control={control} />
      ) : (
        <ListGroup>
          <ListRow
            icon={LockKeyhole}
            label="The rest is locked"
            description="The prize, rules, winner count and closing time can’t change after opening."
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}

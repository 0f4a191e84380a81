import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { MUTE_DURATION_OPTIONS } from '../../components/feedControls/muteDurations';
import { FormChoiceField } from '../../components/forms/FormChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useCreateMute } from '../../hooks/feedControls/useFeedControls';
import { zMuteDuration } from '../../services/api/generated/zod.gen';
import { LIMITS } from '../../services/api/limits';
import { createTextSchema } from '../../utils/textLength';

const MISSING_WORD_MESSAGE = 'Enter a word or phrase';

const muteSchema = z.object({
  // The server strips a leading '#', which must leave a word.
  word: createTextSchema(LIMITS.nameLength, MISSING_WORD_MESSAGE).regex(
    /[^#\s]/,
    MISSING_WORD_MESSAGE,
  ),
  duration: zMuteDuration,
});

export function MuteWordScreen() {
  const createMute = useCreateMute({ hasInlineError: true });
  const form = useForm<z.infer<typeof muteSchema>>({
    resolver: zodResolver(muteSchema),
    defaultValues: { word: '', duration: 'week' },
  });

  return (
    <FormScreen
      title="Mute a word"
      submitLabel="Mute"
      form={form}
      onSubmit={body => createMute.mutateAsync({ body })}
    >
      <FormTextField
        control={form.control}
        name="word"
        label="Word or phrase"
        placeholder="Setlist, spoiler…"
        hint="Items that mention it stay out of Home, Trending and “While you were away”."
        autoCapitalize="none"
        autoFocus
      />
      <FormChoiceField
        control={form.control}
        name="duration"
        label="How long"
        options={MUTE_DURATION_OPTIONS}
      />
    </FormScreen>
  );
}

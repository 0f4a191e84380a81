import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useCreateBlockedTerm } from '../../../hooks/editor/useBlockedTerms';
import { LIMITS } from '../../../services/api/limits';
import { createTextSchema } from '../../../utils/textLength';

const termSchema = z.object({
  term: createTextSchema(LIMITS.nameLength, 'Enter a word or phrase'),
});

export function EditorBlockedTermFormScreen() {
  const creation = useCreateBlockedTerm();
  const form = useForm({ resolver: zodResolver(termSchema), defaultValues: { term: '' } });

  return (
    <FormScreen
      title="Block a term"
      submitLabel="Block"
      form={form}
      onSubmit={body => creation.mutateAsync({ body })}
    >
      <FormTextField
        control={form.control}
        name="term"
        label="Word or phrase"
        hint="Capitals don’t matter. Latin letters match whole words, so “scam” allows “scampi”. Hangul matches anywhere."
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormScreen>
  );
}

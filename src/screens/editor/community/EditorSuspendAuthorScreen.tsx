import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ListGroup } from '../../../components/ui/ListGroup';
import { Text } from '../../../components/ui/Text';
import { useSuspendAuthor } from '../../../hooks/editor/useModeration';
import { LIMITS } from '../../../services/api/limits';
import type { ScreenProps } from '../../../types/navigation';
import { createTextSchema } from '../../../utils/textLength';

const suspensionSchema = z.object({
  reason: createTextSchema(LIMITS.noteLength, 'Say which rule was broken'),
  removesTarget: z.boolean(),
});

export function EditorSuspendAuthorScreen({ route }: ScreenProps<'EditorSuspendAuthor'>) {
  const { targetId, authorName } = route.params;
  const suspension = useSuspendAuthor();
  const form = useForm({
    resolver: zodResolver(suspensionSchema),
    defaultValues: { reason: '', removesTarget: true },
  });

  return (
    <FormScreen
      title="Suspend a fan"
      submitLabel="Suspend"
      form={form}
      onSubmit={body => suspension.mutateAsync({ path: { targetId }, body })}
    >
      <Text color="textMuted">
        {`${authorName} can still read Fanchant and delete the account, but can’t post, comment, chat or win giveaways until you lift the suspension.`}
      </Text>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The fan sees this."
        maximumLength={LIMITS.noteLength}
        multiline
      />
      <ListGroup>
        <FormSwitchRow
          control={form.control}
          name="removesTarget"
          label="Also remove what was reported"
        />
      </ListGroup>
    </FormScreen>
  );
}

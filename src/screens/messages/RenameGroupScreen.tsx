import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { useRenameGroup } from '../../hooks/messages/useConversationMutations';
import { LIMITS } from '../../services/api/limits';
import type { ScreenProps } from '../../types/navigation';
import { groupNameSchema } from './groupNameSchema';

const renameSchema = z.object({ name: groupNameSchema });

export function RenameGroupScreen({ route }: ScreenProps<'RenameGroup'>) {
  const { conversationId, name } = route.params;
  const { mutateAsync } = useRenameGroup();
  const form = useForm({ resolver: zodResolver(renameSchema), defaultValues: { name } });

  return (
    <FormScreen
      title="Rename group"
      form={form}
      onSubmit={body => mutateAsync({ path: { id: conversationId }, body })}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Group name"
        maximumLength={LIMITS.nameLength}
        autoFocus
      />
    </FormScreen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FormError } from '../../components/forms/FormError';
import { FormTextField } from '../../components/forms/FormTextField';
import { GroupMemberPicker } from '../../components/messages/GroupMemberPicker';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useCreateConversation } from '../../hooks/messages/useConversationMutations';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { getErrorMessage } from '../../services/api/errors';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { groupNameSchema } from './groupNameSchema';

const groupSchema = z.object({
  name: groupNameSchema,
  memberIds: z.array(z.string()).min(1, 'Pick at least one fan'),
});

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const userId = useCurrentUserId();
  const guardWrite = useWriteGuard();
  const creation = useCreateConversation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(groupSchema),
    defaultValues: { name: '', memberIds: [] },
  });
  const members = useController({ control, name: 'memberIds' });
  const conversationId = creation.data?.id;
  const errorMessage =
    members.fieldState.error?.message ?? (creation.error && getErrorMessage(creation.error));
  const createGroup = handleSubmit(values =>
    creation.mutate({ body: { kind: 'group', ...values } }),
  );

  useDiscardConfirmation(formState.isDirty && !conversationId);
  useEffect(() => {
    if (conversationId) navigation.replace('ChatRoom', { conversationId });
  }, [conversationId, navigation]);

  return (
    <Screen
      title="New group"
      offlineMessage="Offline – reconnect to finish"
      actions={
        <Button
          label="Create"
          size="small"
          isLoading={creation.isPending}
          {...guardWrite(createGroup)}
          style={styles.submitButton}
        />
      }
    >
      <View style={styles.fields}>
        <FormTextField control={control} name="name" label="Group name" enterKeyHint="done" />
        {errorMessage && <FormError message={errorMessage} />}
      </View>
      <GroupMemberPicker
        memberIds={userId ? [userId] : []}
        selectedIds={members.field.value}
        onChange={members.field.onChange}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginRight: spacing.sm },
  fields: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FormError } from '../../components/forms/FormError';
import { FormTextField } from '../../components/forms/FormTextField';
import { GroupMemberPicker } from '../../components/messages/GroupMemberPicker';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { Screen } from '../../components/ui/Screen';
import { useCreateConversation } from '../../hooks/messages/useConversationMutations';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../services/api/errors';
import { zFanSummary } from '../../services/api/generated/zod.gen';
import { LIMITS } from '../../services/api/limits';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { groupNameSchema } from './groupNameSchema';

const groupSchema = z.object({ name: groupNameSchema, members: z.array(zFanSummary) });

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const userId = useCurrentUserId();
  const isOnline = useIsOnline();
  const createMutation = useCreateConversation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(groupSchema),
    defaultValues: { name: '', members: [] },
  });
  const members = useController({ control, name: 'members' });
  const conversationId = createMutation.data?.id;
  const createGroup = handleSubmit(values =>
    createMutation.mutate({
      body: { kind: 'group', name: values.name, memberIds: values.members.map(fan => fan.id) },
    }),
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
        <HeaderButton
          label="Create"
          isLoading={createMutation.isPending}
          disabled={!isOnline || members.field.value.length === 0}
          onPress={() => createGroup()}
        />
      }
    >
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="name"
          label="Group name"
          maximumLength={LIMITS.nameLength}
          enterKeyHint="done"
        />
        {createMutation.isError && <FormError message={getErrorMessage(createMutation.error)} />}
      </View>
      <GroupMemberPicker
        memberIds={userId ? [userId] : []}
        selectedFans={members.field.value}
        onChange={members.field.onChange}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

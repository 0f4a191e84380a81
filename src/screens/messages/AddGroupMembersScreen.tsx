import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GroupMemberPicker } from '../../components/messages/GroupMemberPicker';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useAddGroupMembers } from '../../hooks/messages/useConversationMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function AddGroupMembersScreen({ route, navigation }: ScreenProps<'AddGroupMembers'>) {
  const { conversationId, memberIds } = route.params;
  const isOnline = useIsOnline();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const addition = useAddGroupMembers();

  function addMembers() {
    addition.mutate(
      { path: { id: conversationId }, body: { memberIds: selectedIds } },
      { onSuccess: () => navigation.goBack() },
    );
  }

  return (
    <Screen
      title="Add members"
      offlineMessage="Offline – reconnect to finish"
      actions={
        <Button
          label="Add"
          size="small"
          isLoading={addition.isPending}
          disabled={!isOnline || selectedIds.length === 0}
          onPress={addMembers}
          style={styles.submitButton}
        />
      }
    >
      <GroupMemberPicker
        memberIds={memberIds}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginRight: spacing.sm },
});

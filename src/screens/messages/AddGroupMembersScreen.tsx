import { useEffect, useState } from 'react';
import { GroupMemberPicker } from '../../components/messages/GroupMemberPicker';
import { HeaderButton } from '../../components/ui/HeaderButton';
import { Screen } from '../../components/ui/Screen';
import { useAddGroupMembers } from '../../hooks/messages/useConversationMutations';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { FanSummary } from '../../services/api/generated';
import type { ScreenProps } from '../../types/navigation';

export function AddGroupMembersScreen({ route, navigation }: ScreenProps<'AddGroupMembers'>) {
  const { conversationId, memberIds } = route.params;
  const isOnline = useIsOnline();
  const [selectedFans, setSelectedFans] = useState<FanSummary[]>([]);
  const { mutate, isPending, isSuccess } = useAddGroupMembers();

  useDiscardConfirmation(selectedFans.length > 0 && !isSuccess);
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  function addMembers() {
    mutate({ path: { id: conversationId }, body: { memberIds: selectedFans.map(fan => fan.id) } });
  }

  return (
    <Screen
      title="Add members"
      offlineMessage="Offline – reconnect to finish"
      actions={
        <HeaderButton
          label="Add"
          isLoading={isPending}
          disabled={!isOnline || selectedFans.length === 0}
          onPress={addMembers}
        />
      }
    >
      <GroupMemberPicker
        memberIds={memberIds}
        selectedFans={selectedFans}
        onChange={setSelectedFans}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useBlockUser } from '../../hooks/account/useBlockUser';
import { getConversationTitle } from '../../hooks/messages/labels';
import {
  useAcceptRequest,
  useLeaveConversation,
} from '../../hooks/messages/useConversationMutations';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { ConversationDetail, UserSummary } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ChatNotice } from './ChatNotice';

export function RequestActions({ conversation }: { conversation: ConversationDetail }) {
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const guardWrite = useWriteGuard();
  const blockUser = useBlockUser();
  const acceptMutation = useAcceptRequest();
  const leaveConversation = useLeaveConversation(() => navigation.goBack());
  const { id, peer, adminId, members } = conversation;
  const inviter = peer ?? members.find(({ user }) => user.id === adminId)?.user;
  const canBlock = inviter && !inviter.deleted && inviter.id !== userId;

  async function blockInviter(user: UserSummary) {
    // A group stays under Requests after its admin is blocked.
    if ((await blockUser(user)) && peer) navigation.goBack();
  }

  return (
    <ChatNotice
      title={
        peer
          ? `${getConversationTitle(conversation)} wants to chat`
          : `You’re invited to ${canBlock ? `@${inviter.handle}’s` : 'this'} group`
      }
      message="Until you accept, photos and links are off and no one sees that you’ve read this."
    >
      <View style={styles.buttons}>
        {canBlock && (
          <Button
            label="Block"
            variant="outline"
            {...guardWrite(() => blockInviter(inviter))}
            style={styles.button}
          />
        )}
        <Button
          label="Delete"
          variant="outline"
          {...guardWrite(() => leaveConversation(conversation))}
          style={styles.button}
        />
        <Button
          label="Accept"
          isLoading={acceptMutation.isPending}
          {...guardWrite(() => acceptMutation.mutate({ path: { id } }))}
          style={styles.button}
        />
      </View>
    </ChatNotice>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});

import Crown from 'lucide-react-native/icons/crown';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { StyleSheet } from 'react-native';
import { useRemoveGroupMember } from '../../hooks/messages/useConversationMutations';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { ConversationDetail, UserSummary } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { UserRow } from '../profile/UserRow';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { StatusTag } from '../ui/StatusTag';

/** Lists the admin first. The admin can remove the other members. */
export function GroupMemberList({ group }: { group: ConversationDetail }) {
  const viewerId = useCurrentUserId();
  const guardWrite = useWriteGuard();
  const removeMember = useRemoveGroupMember(group.id);
  const members = [
    ...group.members.filter(({ user }) => user.id === group.adminId),
    ...group.members.filter(({ user }) => user.id !== group.adminId),
  ];

  function renderAccessory(user: UserSummary) {
    if (user.id === group.adminId) return <StatusTag label="Admin" icon={Crown} color="link" />;
    if (viewerId !== group.adminId || user.deleted) return null;
    return (
      <IconButton
        icon={UserRoundMinus}
        label={`Remove @${user.handle}`}
        color="textMuted"
        iconSize={20}
        {...guardWrite(() => removeMember(user))}
      />
    );
  }

  return (
    <ListGroup title={formatQuantity(group.memberIds.length, 'member')}>
      {members.map(({ user }) => (
        <UserRow
          key={user.id}
          user={user}
          description={user.id === viewerId ? 'You' : undefined}
          accessory={renderAccessory(user)}
          style={styles.member}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  member: { paddingHorizontal: spacing.lg },
});

import Crown from 'lucide-react-native/icons/crown';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { StyleSheet, View } from 'react-native';
import { useRemoveGroupMember } from '../../hooks/messages/useConversationMutations';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { ConversationDetail, UserSummary } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { UserRow } from '../profile/UserRow';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';

/** Lists the admin first. The admin can remove the other members. */
export function GroupMemberList({ group }: { group: ConversationDetail }) {
  const viewerId = useCurrentUserId();
  const guardWrite = useWriteGuard();
  const removeMember = useRemoveGroupMember(group.id);
  const members = [
    ...group.members.filter(({ user }) => user.id === group.adminId),
    ...group.members.filter(({ user }) => user.id !== group.adminId),
  ];

  function getDescription({ id }: UserSummary) {
    return [id === group.adminId && 'Admin', id === viewerId && 'You'].filter(Boolean).join(' · ');
  }

  function renderAccessory(user: UserSummary) {
    if (user.id === group.adminId) {
      return (
        <View style={styles.adminIcon}>
          <Icon icon={Crown} size={20} color="link" />
        </View>
      );
    }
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
          description={getDescription(user)}
          accessory={renderAccessory(user)}
          style={styles.member}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  adminIcon: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
  member: { paddingHorizontal: spacing.lg },
});

import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet, View } from 'react-native';
import { ConversationAvatar } from '../../components/messages/ConversationAvatar';
import { UserRow } from '../../components/profile/UserRow';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { StatusTag } from '../../components/ui/StatusTag';
import { Text } from '../../components/ui/Text';
import { getConversationTitle } from '../../hooks/messages/labels';
import {
  useLeaveConversation,
  useRemoveGroupMember,
} from '../../hooks/messages/useConversationMutations';
import { useConversation } from '../../hooks/messages/useConversations';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { ConversationDetail, UserSummary } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { formatQuantity } from '../../utils/numbers';

function GroupDetails({ group, onLeave }: { group: ConversationDetail; onLeave: () => void }) {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const { id: conversationId, adminId, memberIds } = group;
  const removeMember = useRemoveGroupMember(conversationId);
  const isAdmin = adminId === useCurrentUserId();
  const name = getConversationTitle(group);
  const members = [
    ...group.members.filter(({ user }) => user.id === adminId),
    ...group.members.filter(({ user }) => user.id !== adminId),
  ];

  function renderAccessory(user: UserSummary) {
    if (user.id === adminId) return <StatusTag label="Admin" icon={Crown} color="link" />;
    if (!isAdmin || user.deleted) return null;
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
    <ScreenScrollView>
      <View style={styles.summary}>
        <ConversationAvatar conversation={group} size={88} />
        <Text role="heading" variant="title" align="center">
          {name}
        </Text>
      </View>
      <ListGroup>
        {isAdmin && (
          <ListRow
            icon={Pencil}
            label="Rename group"
            {...guardWrite(() => navigation.navigate('RenameGroup', { conversationId, name }))}
          />
        )}
        {isAdmin && (
          <ListRow
            icon={UserRoundPlus}
            label="Add members"
            {...guardWrite(() =>
              navigation.navigate('AddGroupMembers', { conversationId, memberIds }),
            )}
          />
        )}
        <ListRow
          icon={LogOut}
          label="Leave group"
          isDestructive
          accessory={null}
          {...guardWrite(onLeave)}
        />
      </ListGroup>
      <ListGroup title={formatQuantity(memberIds.length, 'member')}>
        {members.map(({ user }) => (
          <UserRow
            key={user.id}
            user={user}
            accessory={renderAccessory(user)}
            style={styles.member}
          />
        ))}
      </ListGroup>
    </ScreenScrollView>
  );
}

export function GroupDetailsScreen({ route, navigation }: ScreenProps<'GroupDetails'>) {
  const query = useConversation(route.params.conversationId);
  // Closes the Chat Room under this screen too.
  const leaveGroup = useLeaveConversation(() => navigation.pop(2));

  return (
    <Screen title="Group details">
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {group => <GroupDetails group={group} onLeave={() => leaveGroup(group)} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md },
  member: { paddingHorizontal: spacing.lg },
});

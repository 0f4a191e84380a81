import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet, View } from 'react-native';
import { ConversationAvatar } from '../../components/messages/ConversationAvatar';
import { GroupMemberList } from '../../components/messages/GroupMemberList';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { getConversationTitle } from '../../hooks/messages/labels';
import { useLeaveConversation } from '../../hooks/messages/useConversationMutations';
import { useConversation } from '../../hooks/messages/useConversations';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { ConversationDetail } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { radii, spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

const AVATAR_SIZE = 88;

function GroupDetailsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
      <SkeletonBlock width="60%" height={22} />
      <SkeletonBlock height={170} radius={radii.xl} />
      <SkeletonBlock height={220} radius={radii.xl} />
    </Skeleton>
  );
}

function GroupDetails({ group, onLeave }: { group: ConversationDetail; onLeave: () => void }) {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const { id: conversationId, adminId, memberIds } = group;
  const isAdmin = adminId === useCurrentUserId();
  const name = getConversationTitle(group);

  return (
    <ScreenScrollView>
      <View style={styles.summary}>
        <ConversationAvatar conversation={group} size={AVATAR_SIZE} />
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
      <GroupMemberList group={group} />
    </ScreenScrollView>
  );
}

export function GroupDetailsScreen({ route, navigation }: ScreenProps<'GroupDetails'>) {
  const query = useConversation(route.params.conversationId);
  // Closes the Chat Room under this screen too.
  const leaveGroup = useLeaveConversation(() => navigation.pop(2));

  return (
    <Screen title="Group details">
      <QueryView
        query={query}
        skeleton={<GroupDetailsSkeleton />}
        failureTitle="Couldn’t load the group"
      >
        {group => <GroupDetails group={group} onLeave={() => leaveGroup(group)} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg },
  summary: { alignItems: 'center', gap: spacing.md },
});

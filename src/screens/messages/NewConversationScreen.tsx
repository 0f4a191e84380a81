import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet } from 'react-native';
import { FollowedFanList } from '../../components/messages/FollowedFanList';
import { UserRow } from '../../components/profile/UserRow';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useStartDm } from '../../hooks/messages/useStartDm';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function NewConversationScreen({ navigation }: ScreenProps<'NewConversation'>) {
  const guardWrite = useWriteGuard();
  const { startDm } = useStartDm(conversationId =>
    navigation.replace('ChatRoom', { conversationId }),
  );

  return (
    <Screen title="New message">
      <FollowedFanList
        header={
          <Card isPadded={false} style={styles.groupCard}>
            <ListRow
              icon={UsersRound}
              label="New group"
              description="Chat with several fans at once"
              {...guardWrite(() => navigation.replace('NewGroup'))}
            />
          </Card>
        }
        renderFan={fan => <UserRow user={fan} {...guardWrite(() => startDm(fan.id))} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupCard: { marginBottom: spacing.md },
});

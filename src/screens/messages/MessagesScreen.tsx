import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SwipeableConversationRow } from '../../components/messages/SwipeableConversationRow';
import { CardRowsSkeleton } from '../../components/ui/CardRowsSkeleton';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { useLeaveConversation } from '../../hooks/messages/useConversationMutations';
import { useInbox, useInboxCounts } from '../../hooks/messages/useConversations';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { InboxSection } from '../../services/api/generated';
import { spacing } from '../../theme';

export function MessagesScreen() {
  const navigation = useNavigation();
  const [section, setSection] = useState<InboxSection>('chats');
  const inbox = useInbox(section);
  const { requestCount } = useInboxCounts();
  const leaveConversation = useLeaveConversation();
  const guardWrite = useWriteGuard();
  const composeProps = guardWrite(() => navigation.navigate('NewConversation'));

  const emptyState =
    section === 'chats' ? (
      <StatusMessage
        icon={MessageCircle}
        title="No chats yet"
        message="Message a fan you follow, or gather a group for the next comeback."
        action={{ label: 'Start a chat', ...composeProps }}
      />
    ) : (
      <StatusMessage
        icon={Inbox}
        title="No requests"
        message="Messages from fans you don’t follow wait here until you accept them."
      />
    );

  return (
    <Screen
      title="Messages"
      actions={<IconButton icon={SquarePen} label="New message" {...composeProps} />}
    >
      <SegmentedTabs<InboxSection>
        options={[
          { value: 'chats', label: 'Chats' },
          { value: 'requests', label: requestCount ? `Requests (${requestCount})` : 'Requests' },
        ]}
        value={section}
        onChange={setSection}
        style={styles.tabs}
      />
      <PagedList
        key={section}
        query={inbox}
        header={
          section === 'requests' &&
          inbox.items.length > 0 && (
            <Text variant="caption" color="textMuted" style={styles.requestsHint}>
              From fans you don’t follow. They won’t know you’ve read a message until you accept.
            </Text>
          )
        }
        renderItem={({ item }) => (
          <SwipeableConversationRow
            conversation={item}
            onOpen={() => navigation.navigate('ChatRoom', { conversationId: item.id })}
            onLeave={() => leaveConversation(item)}
          />
        )}
        rowGap={spacing.sm}
        skeleton={<CardRowsSkeleton />}
        emptyState={emptyState}
        failureTitle={`Couldn’t load your ${section}`}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  requestsHint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});

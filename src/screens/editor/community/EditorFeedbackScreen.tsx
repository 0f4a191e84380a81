import Inbox from 'lucide-react-native/icons/inbox';
import Reply from 'lucide-react-native/icons/reply';
import { Linking, StyleSheet, View } from 'react-native';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { UserRecordCard } from '../../../components/editor/UserRecordCard';
import { Button } from '../../../components/ui/Button';
import { StatusTag } from '../../../components/ui/StatusTag';
import { Text } from '../../../components/ui/Text';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { FeedbackEntry } from '../../../services/api/generated';
import { listFeedbackInfiniteOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import { showErrorToast } from '../../../services/toasts';
import { spacing } from '../../../theme';

export function EditorFeedbackScreen() {
  const query = usePagedQuery({ ...listFeedbackInfiniteOptions(), staleTime: 0 });

  return (
    <EditorListScreen
      title="Feedback"
      query={query}
      skeletonLayout="userText"
      renderItem={({ item }) => <FeedbackEntryCard entry={item} />}
      emptyState={{
        icon: Inbox,
        title: 'No feedback yet',
        message: 'Questions and artist requests arrive here, and by mail.',
        action: { label: 'Check again', variant: 'outline', onPress: query.refresh },
      }}
    />
  );
}

function composeReply(address: string) {
  Linking.openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`).catch(() =>
    showErrorToast('No mail app is set up on this phone.'),
  );
}

function FeedbackEntryCard({ entry }: { entry: FeedbackEntry }) {
  const { replyEmail } = entry;

  return (
    <UserRecordCard user={entry} createdAt={entry.createdAt}>
      <Text selectable>{entry.text}</Text>
      {!entry.mailedAt && (
        <View style={styles.row}>
          <StatusTag label="Not mailed to support yet" />
        </View>
      )}
      {replyEmail && (
        <View style={styles.row}>
          <Text
            numberOfLines={1}
            ellipsizeMode="middle"
            variant="caption"
            color="textMuted"
            style={styles.email}
          >
            {replyEmail}
          </Text>
          <Button
            label="Reply"
            aria-label={`Reply to ${replyEmail}`}
            icon={Reply}
            variant="outline"
            size="small"
            onPress={() => composeReply(replyEmail)}
          />
        </View>
      )}
    </UserRecordCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  email: { flex: 1 },
});

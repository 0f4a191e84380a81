import Inbox from 'lucide-react-native/icons/inbox';
import Reply from 'lucide-react-native/icons/reply';
import { Linking, StyleSheet, View } from 'react-native';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { StatusTag } from '../../../components/ui/StatusTag';
import { Text } from '../../../components/ui/Text';
import { useFeedbackInbox } from '../../../hooks/editor/useEditorRecords';
import type { FeedbackEntry } from '../../../services/api/generated';
import { showErrorToast } from '../../../services/toasts';
import { spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import { formatUserName } from '../../../utils/userNames';

export function EditorFeedbackScreen() {
  const inbox = useFeedbackInbox();

  return (
    <EditorListScreen
      title="Feedback"
      query={inbox}
      renderItem={({ item }) => <FeedbackEntryCard entry={item} />}
      emptyState={{
        icon: Inbox,
        title: 'No feedback yet',
        message: 'Questions and artist requests arrive here, and by mail.',
        action: { label: 'Check again', variant: 'outline', onPress: inbox.refresh },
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
    <Card style={styles.card}>
      <View style={styles.byline}>
        <Avatar user={entry} />
        <View style={styles.sender}>
          <Text variant="bodyStrong">{formatUserName(entry)}</Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(entry.createdAt)}
          </Text>
        </View>
        {!entry.mailedAt && <StatusTag label="Not mailed yet" />}
      </View>
      <Text selectable>{entry.text}</Text>
      {replyEmail && (
        <Button
          label={`Reply to ${replyEmail}`}
          icon={Reply}
          variant="outline"
          onPress={() => composeReply(replyEmail)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sender: { flex: 1 },
});

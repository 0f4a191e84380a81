import ScrollText from 'lucide-react-native/icons/scroll-text';
import { StyleSheet, View } from 'react-native';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { describeAuditAction } from '../../../components/editor/auditActions';
import { Avatar } from '../../../components/ui/Avatar';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useAuditEntries } from '../../../hooks/editor/useEditorRecords';
import type { AuditEntryOutput } from '../../../services/api/generated';
import { spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import { formatUserName } from '../../../utils/userNames';

export function EditorAuditLogScreen() {
  return (
    <EditorListScreen
      title="Audit log"
      query={useAuditEntries()}
      rowGap={spacing.sm}
      renderItem={({ item }) => <AuditEntryCard entry={item} />}
      emptyState={{
        icon: ScrollText,
        title: 'Nothing logged yet',
        message: 'Every change made in Editor mode is listed here, with who made it.',
      }}
    />
  );
}

function AuditEntryCard({ entry }: { entry: AuditEntryOutput }) {
  return (
    <Card style={styles.card}>
      <Avatar user={entry.editor} size={36} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{describeAuditAction(entry.action)}</Text>
        {entry.targetLabel !== '' && <Text>{entry.targetLabel}</Text>}
        <Text variant="caption" color="textMuted">
          {`By ${formatUserName(entry.editor)}`}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(entry.createdAt)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});

import ScrollText from 'lucide-react-native/icons/scroll-text';
import { View } from 'react-native';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { UserRecordCard } from '../../../components/editor/UserRecordCard';
import { describeAuditAction } from '../../../components/editor/auditActions';
import { Text } from '../../../components/ui/Text';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { listAuditEntriesInfiniteOptions } from '../../../services/api/generated/@tanstack/react-query.gen';

export function EditorAuditLogScreen() {
  const query = usePagedQuery({ ...listAuditEntriesInfiniteOptions(), staleTime: 0 });

  return (
    <EditorListScreen
      title="Audit log"
      query={query}
      skeletonLayout="userText"
      renderItem={({ item: entry }) => (
        <UserRecordCard user={entry.editor} createdAt={entry.createdAt}>
          <View>
            <Text variant="subheading">{describeAuditAction(entry.action)}</Text>
            {entry.targetLabel !== '' && <Text color="textMuted">{entry.targetLabel}</Text>}
          </View>
        </UserRecordCard>
      )}
      emptyState={{
        icon: ScrollText,
        title: 'Nothing logged yet',
        message: 'Every change made in Editor mode is listed here, with who made it.',
      }}
    />
  );
}

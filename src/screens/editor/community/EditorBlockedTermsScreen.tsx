import Ban from 'lucide-react-native/icons/ban';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { IconButton } from '../../../components/ui/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import { useBlockedTerms, useDeleteBlockedTerm } from '../../../hooks/editor/useBlockedTerms';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { BlockedTermOutput } from '../../../services/api/generated';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';

export function EditorBlockedTermsScreen({ navigation }: ScreenProps<'EditorBlockedTerms'>) {
  const guardWrite = useWriteGuard();
  const terms = useBlockedTerms();
  const deletion = useDeleteBlockedTerm();

  async function confirmDeletion({ id, term }: BlockedTermOutput) {
    const isConfirmed = await requestConfirmation({
      title: `Allow “${term}”?`,
      message: 'Fans can use it in public text again.',
      confirmLabel: 'Allow',
    });
    if (isConfirmed) deletion.mutate({ path: { id } });
  }

  return (
    <EditorListScreen
      title="Blocked terms"
      query={terms}
      skeletonLayout="icon"
      creation={{ label: 'New term', onPress: () => navigation.navigate('EditorBlockedTermForm') }}
      header={
        <Text variant="caption" color="textMuted" style={styles.explanation}>
          Fans can’t use these in new posts, hashtags, comments, handles, bios, group names or open
          chats. Private messages aren’t checked.
        </Text>
      }
      renderItem={({ item }) => (
        <ListGroup>
          <ListRow
            icon={Ban}
            label={item.term}
            accessory={
              <IconButton
                icon={Trash2}
                label={`Allow ${item.term}`}
                iconSize={19}
                color="textMuted"
                {...guardWrite(() => confirmDeletion(item))}
              />
            }
          />
        </ListGroup>
      )}
      emptyState={{
        icon: Ban,
        title: 'No blocked terms',
        message: 'Add a word or phrase, and it’s refused before anyone sees it.',
      }}
    />
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});

import { StyleSheet, View } from 'react-native';
import { CodedError, getErrorMessage } from '../../services/api/errors';
import { prependToMessageDraft } from '../../stores/messageDraftStore';
import { discardOutboxEntry, type OutboxEntry, retryOutboxEntry } from '../../stores/outboxStore';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from '../ui/Button';
import { Text } from '../ui/Text';

function moveToComposer(entry: OutboxEntry): void {
  prependToMessageDraft(entry.senderId, entry.conversationId, entry.text ?? '');
  discardOutboxEntry(entry);
}

function getRecoveryAction(entry: OutboxEntry): ButtonProps {
  switch (entry.errorCode) {
    case 'blocked_term':
      return { label: 'Edit', onPress: () => moveToComposer(entry) };
    case 'conversation_frozen':
      return { label: 'Delete', onPress: () => discardOutboxEntry(entry) };
    default:
      return { label: 'Retry', onPress: () => retryOutboxEntry(entry) };
  }
}

/** Says why the server refused entry, and offers the next step. */
export function SendFailure({ entry }: { entry: OutboxEntry }) {
  if (entry.errorCode === null) return null;
  return (
    <View role="alert" style={styles.failure}>
      <Text variant="caption" color="danger" align="right" style={styles.reason}>
        {getErrorMessage(new CodedError(entry.errorCode))}
      </Text>
      <Button variant="outline" size="small" {...getRecoveryAction(entry)} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: 6 },
  reason: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import type { SourceOutput } from '../../../services/api/generated';
import { spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import { formatQuantity } from '../../../utils/numbers';
import { Card } from '../../ui/Card';
import { StatusTag } from '../../ui/StatusTag';
import { Text } from '../../ui/Text';
import { describeLastError, describeLastSuccess, SOURCE_STATUS_TAGS } from './sourceDisplay';

function describeRetry({ failureCount, nextFetchAt }: SourceOutput): string {
  const failures = `${formatQuantity(failureCount, 'try', 'tries')} failed.`;
  if (!nextFetchAt) return `${failures} Trying again now.`;
  return `${failures} The next is on ${formatDateTime(nextFetchAt)}, or as soon as you save.`;
}

export function SourceStatusCard({ source }: { source: SourceOutput }) {
  const errorMessage = describeLastError(source);

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <StatusTag {...SOURCE_STATUS_TAGS[source.status]} />
        <Text variant="caption" color="textMuted">
          {describeLastSuccess(source)}
        </Text>
      </View>
      {errorMessage && (
        <>
          <Text variant="bodyStrong">{errorMessage}</Text>
          <Text variant="caption" color="textMuted">
            {describeRetry(source)}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

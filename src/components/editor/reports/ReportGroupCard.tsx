import { StyleSheet, View } from 'react-native';
import type { ReportGroup, ReportReason, ReportTargetType } from '../../../services/api/generated';
import { spacing } from '../../../theme';
import { formatAge } from '../../../utils/dates';
import { formatQuantity } from '../../../utils/numbers';
import { UserRow } from '../../profile/UserRow';
import { Card } from '../../ui/Card';
import { StatusTag } from '../../ui/StatusTag';
import { Text } from '../../ui/Text';
import { ReportActions } from './ReportActions';
import { ReportSnapshot } from './ReportSnapshot';

const TARGET_LABELS: Record<ReportTargetType, string> = {
  post: 'Post',
  comment: 'Comment',
  message: 'Message',
  user: 'Profile',
  content: 'Feed item',
};
const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  abuse: 'Abuse',
  other: 'Other',
};

export function ReportGroupCard({ group }: { group: ReportGroup }) {
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.subject}>
          <Text role="heading" variant="headline">
            {TARGET_LABELS[group.targetType]}
          </Text>
          {group.reasons.map(reason => (
            <StatusTag key={reason} label={REASON_LABELS[reason]} color="link" />
          ))}
        </View>
        <Text variant="caption" color="textMuted">
          {`${formatQuantity(group.reportCount, 'report')} · ${formatAge(group.createdAt)}`}
        </Text>
      </View>
      {group.author && (
        <UserRow
          user={group.author}
          description={group.isAuthorSuspended ? 'Suspended' : undefined}
        />
      )}
      <ReportSnapshot group={group} />
      {/* The key resets pending requests when the list recycles this card. */}
      {group.status === 'open' && <ReportActions key={group.id} group={group} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  subject: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});

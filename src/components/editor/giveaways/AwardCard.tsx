import PackageCheck from 'lucide-react-native/icons/package-check';
import { View } from 'react-native';
import { createThemedStyles } from '../../../context/ThemeContext';
import { usePrizeShipment } from '../../../hooks/editor/useGiveawayEditing';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { AwardStatus, GiveawayAwardOutput } from '../../../services/api/generated';
import { radii, spacing } from '../../../theme';
import { formatKstDateTime } from '../../../utils/koreanTime';
import { formatUserName } from '../../../utils/userNames';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { StatusTag, type StatusTagProps } from '../../ui/StatusTag';
import { Text } from '../../ui/Text';

const STATUS_TAGS: Record<AwardStatus, StatusTagProps> = {
  pending: { label: 'Waiting' },
  claimed: { label: 'To send', color: 'link' },
  sent: { label: 'Sent', color: 'success' },
  expired: { label: 'Unclaimed' },
  excluded: { label: 'Not eligible' },
};

/** A drawn ticket as editors see it, with the winner's claim. */
export function AwardCard({ award }: { award: GiveawayAwardOutput }) {
  const styles = useStyles();
  const guardWrite = useWriteGuard();
  const { markAsSent, isMarking } = usePrizeShipment(award.id);
  const { status, claimDeadline, deliveryDetails: details } = award;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar user={award.user} />
        <View style={styles.headerText}>
          <View style={styles.nameRow}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {formatUserName(award.user)}
            </Text>
            <StatusTag {...STATUS_TAGS[status]} />
          </View>
          <Text variant="caption" color="textMuted">
            {status === 'pending' && claimDeadline
              ? `Until ${formatKstDateTime(claimDeadline)}`
              : `Ticket ${award.ticket}`}
          </Text>
        </View>
      </View>
      {details && (
        <>
          <View style={styles.address}>
            <Text selectable>
              {`${details.recipientName}\n${details.address}\n${details.country}\n${details.phoneNumber}`}
            </Text>
          </View>
          <Button
            icon={PackageCheck}
            label="Mark as sent"
            isLoading={isMarking}
            {...guardWrite(markAsSent)}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerText: { flex: 1 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  address: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
}));

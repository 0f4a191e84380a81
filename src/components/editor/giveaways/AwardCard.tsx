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
import { ListRow } from '../../ui/ListRow';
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
    <Card isPadded={false}>
      <ListRow
        leading={<Avatar user={award.user} />}
        label={formatUserName(award.user)}
        description={
          status === 'pending' && claimDeadline
            ? `Until ${formatKstDateTime(claimDeadline)}`
            : `Ticket ${award.ticket}`
        }
        accessory={<StatusTag {...STATUS_TAGS[status]} />}
      />
      {details && (
        <View style={styles.claim}>
          <View style={styles.address}>
            <Text selectable>
              {[details.recipientName, details.address, details.country, details.phoneNumber].join(
                '\n',
              )}
            </Text>
          </View>
          <Button
            icon={PackageCheck}
            label="Mark as sent"
            isLoading={isMarking}
            {...guardWrite(markAsSent)}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  claim: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  address: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
}));

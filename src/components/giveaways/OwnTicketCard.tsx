import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Ticket from 'lucide-react-native/icons/ticket';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { GiveawayOutput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const NOTCH_SIZE = 20;

interface TicketDescription {
  title: string;
  message: string;
  claimLabel?: string;
}

function describeTicket({ status, ownAward }: GiveawayOutput): TicketDescription {
  const deadline = ownAward?.claimDeadline
    ? format(ownAward.claimDeadline, "MMM\u00A0d 'at' h:mm\u00A0a")
    : '';
  switch (ownAward?.status) {
    case 'pending':
      return {
        title: 'You won!',
        message: `Tell us where to send it by ${deadline}.`,
        claimLabel: 'Claim your prize',
      };
    case 'claimed':
      return {
        title: 'Prize claimed',
        message: 'We have your address and are packing your prize.',
        claimLabel: 'Change delivery details',
      };
    case 'sent':
      return { title: 'Your prize is on its way', message: 'We’ve erased your delivery details.' };
    case 'expired':
      return { title: 'The time to claim ran out', message: 'Your prize went to the next ticket.' };
    case 'excluded':
      return { title: 'Your ticket was skipped', message: 'Your account wasn’t eligible to win.' };
    case undefined:
      return status === 'drawn'
        ? { title: 'Not this time', message: 'If a prize goes unclaimed, you may still move up.' }
        : { title: 'You’re in the draw', message: 'We’ll notify you if your ticket wins.' };
  }
}

function Perforation() {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <Svg height={2} style={styles.fill}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.onPrimary}
          strokeDasharray="4 6"
          opacity={0.5}
        />
      </Svg>
      <View style={styles.notch} />
    </View>
  );
}

/** The viewer's ticket, and its outcome. */
export function OwnTicketCard({ giveaway }: { giveaway: GiveawayOutput }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const { title, message, claimLabel } = describeTicket(giveaway);

  return (
    <View style={styles.ticket}>
      <View style={styles.result}>
        <View style={styles.row}>
          <View style={styles.fill}>
            <Text role="heading" variant="heading" color="onPrimary">
              {title}
            </Text>
            <Text color="onPrimary">{message}</Text>
          </View>
          <Icon
            icon={claimLabel ? PartyPopper : Ticket}
            size={32}
            color="onPrimary"
            strokeWidth={1.5}
          />
        </View>
        {claimLabel && (
          <Button
            variant="outline"
            label={claimLabel}
            {...guardWrite(() => navigation.navigate('PrizeClaim', { giveawayId: giveaway.id }))}
          />
        )}
      </View>
      <Perforation />
      <View style={[styles.row, styles.stub]}>
        <Text variant="overline" color="onPrimary">
          Your ticket
        </Text>
        <Text selectable variant="bodyStrong" color="onPrimary" style={styles.code}>
          {giveaway.ownTicket}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ticket: { overflow: 'hidden', borderRadius: radii.xl, backgroundColor: colors.primary },
  result: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  stub: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  code: { fontSize: 18, letterSpacing: 2 },
}));

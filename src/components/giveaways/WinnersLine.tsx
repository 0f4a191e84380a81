import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { GiveawayOutput } from '../../services/api/generated';
import { getWinningTickets } from '../../services/giveaways/presentation';
import { radii, spacing } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { formatUserName } from '../../utils/userNames';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

const AVATAR_COUNT = 3;

/** The winners in one line of a card. Renders nothing before the draw. */
export function WinnersLine({ giveaway }: { giveaway: GiveawayOutput }) {
  const styles = useStyles();
  const winners = getWinningTickets(giveaway);
  const [firstWinner, ...otherWinners] = winners;
  if (!firstWinner) return null;

  return (
    <View style={styles.line}>
      <View style={styles.avatars}>
        {winners.slice(0, AVATAR_COUNT).map(({ ticket, user }) => (
          <View key={ticket} style={styles.avatarRing}>
            <Avatar user={user} size={26} />
          </View>
        ))}
      </View>
      <Text variant="caption" color="textMuted" style={styles.names}>
        Won by <Text variant="labelStrong">{formatUserName(firstWinner.user)}</Text>
        {otherWinners.length > 0 && ` and ${formatQuantity(otherWinners.length, 'other')}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  avatars: { flexDirection: 'row' },
  avatarRing: {
    marginRight: -spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  names: { flex: 1 },
}));

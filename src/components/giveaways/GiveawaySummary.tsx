import { isAfter } from 'date-fns/isAfter';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { GiveawayOutput, GiveawayStatus } from '../../services/api/generated';
import { formatTimeLeft, getGiveawayStatus } from '../../services/giveaways/presentation';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { ArtistChips } from '../catalog/ArtistChips';
import { Card } from '../ui/Card';
import { StatusTag, type StatusTagProps } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { GiveawayImage } from './GiveawayImage';

export const PRIZE_ASPECT_RATIO = 3 / 2;

export const GIVEAWAY_STATUS_TAGS: Record<GiveawayStatus, StatusTagProps> = {
  draft: { label: 'Draft' },
  open: { label: 'Open', color: 'success' },
  closed: { label: 'Closed', color: 'link' },
  drawn: { label: 'Drawn' },
};

export function GiveawaySummary({ giveaway, now }: { giveaway: GiveawayOutput; now: Date }) {
  const styles = useStyles();
  const status = getGiveawayStatus(giveaway, now);
  const isOpen = status === 'open';
  const { winnerCount, entryCount } = giveaway;
  const figures = [
    { label: winnerCount === 1 ? 'Winner' : 'Winners', value: winnerCount },
    { label: entryCount === 1 ? 'Entry' : 'Entries', value: entryCount.toLocaleString('en-US') },
    ...(isOpen ? [{ label: 'Left', value: formatTimeLeft(giveaway.endsAt, now) }] : []),
  ];

  return (
    <Card isPadded={false}>
      <GiveawayImage giveaway={giveaway} iconSize={72} style={styles.image} />
      <View style={styles.body}>
        <View style={styles.tags}>
          {giveaway.artistId && <ArtistChips artistIds={[giveaway.artistId]} />}
          <StatusTag {...GIVEAWAY_STATUS_TAGS[status]} />
        </View>
        <Text role="heading" variant="title">
          {giveaway.title}
        </Text>
        <Text color="textMuted">{giveaway.prize}</Text>
        <View style={styles.figures}>
          {figures.map(({ label, value }) => (
            <View key={label} accessible style={styles.figure}>
              <Text variant="headline" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {value}
              </Text>
              <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="caption" color="textMuted" align="center">
          {`${isAfter(giveaway.endsAt, now) ? 'Ends' : 'Ended'} ${formatDateTime(giveaway.endsAt)} your time`}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { aspectRatio: PRIZE_ASPECT_RATIO },
  body: { gap: spacing.sm, padding: spacing.lg },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginVertical: spacing.xs },
  figure: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
}));

import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import type { GiveawayOutput } from '../../services/api/generated';
import {
  formatEntryCount,
  formatTimeLeft,
  getGiveawayStatus,
  hasPrizeToClaim,
} from '../../services/giveaways/presentation';
import { radii, spacing } from '../../theme';
import { ArtistChips } from '../catalog/ArtistChips';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { EnterButton } from './EnterButton';
import { GiveawayImage } from './GiveawayImage';
import { WinnersLine } from './WinnersLine';

export const PRIZE_THUMBNAIL_SIZE = 92;

function describeStatus(giveaway: GiveawayOutput, now: Date) {
  if (giveaway.drawnAt) return { icon: Trophy, text: `Drawn ${format(giveaway.drawnAt, 'MMM d')}` };
  return getGiveawayStatus(giveaway, now) === 'open'
    ? { icon: Clock, text: `Ends in ${formatTimeLeft(giveaway.endsAt, now)}` }
    : { icon: Hourglass, text: 'Draw coming up' };
}

export function GiveawayCard({ giveaway }: { giveaway: GiveawayOutput }) {
  const navigation = useNavigation();
  const now = useNow();
  const isTextEnlarged = useIsTextEnlarged();
  const status = describeStatus(giveaway, now);
  const openDetail = () => navigation.navigate('GiveawayDetail', { giveawayId: giveaway.id });

  return (
    <Card role="article" style={styles.card}>
      <View style={isTextEnlarged ? styles.card : styles.row}>
        <Pressable aria-hidden tabIndex={-1} onPress={openDetail}>
          <GiveawayImage
            giveaway={giveaway}
            iconSize={36}
            style={isTextEnlarged ? styles.wideImage : styles.thumbnail}
          />
        </Pressable>
        <View style={styles.text}>
          {giveaway.artistId && <ArtistChips artistIds={[giveaway.artistId]} />}
          <Pressable role="link" onPress={openDetail} style={styles.link}>
            <Text variant="headline" numberOfLines={3}>
              {giveaway.title}
            </Text>
            <View style={styles.status}>
              <Icon icon={status.icon} size={14} color="textMuted" />
              <Text variant="caption" color="textMuted" style={styles.statusText}>
                {`${status.text} · ${formatEntryCount(giveaway)}`}
              </Text>
            </View>
          </Pressable>
        </View>
      </View>
      {getGiveawayStatus(giveaway, now) === 'open' && (
        <EnterButton giveaway={giveaway} size="medium" />
      )}
      {hasPrizeToClaim(giveaway) ? (
        <Button icon={PartyPopper} label="You won! Claim your prize" onPress={openDetail} />
      ) : (
        <WinnersLine giveaway={giveaway} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: PRIZE_THUMBNAIL_SIZE, aspectRatio: 1, borderRadius: radii.lg },
  wideImage: { aspectRatio: 2, borderRadius: radii.lg },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  link: { gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flex: 1 },
});

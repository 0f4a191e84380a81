import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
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

function describeStage(giveaway: GiveawayOutput, now: Date) {
  if (giveaway.drawnAt) return { icon: Trophy, text: `Drawn ${format(giveaway.drawnAt, 'MMM d')}` };
  return getGiveawayStatus(giveaway, now) === 'open'
    ? { icon: Clock, text: `Ends in ${formatTimeLeft(giveaway.endsAt, now)}` }
    : { icon: Hourglass, text: 'Draw coming up' };
}

export function GiveawayCard({ giveaway }: { giveaway: GiveawayOutput }) {
  const navigation = useNavigation();
  const now = useNow();
  const stage = describeStage(giveaway, now);
  const params = { giveawayId: giveaway.id };
  const openDetail = () => navigation.navigate('GiveawayDetail', params);

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.row}>
        <Pressable aria-hidden tabIndex={-1} onPress={openDetail}>
          <GiveawayImage giveaway={giveaway} iconSize={36} style={styles.image} />
        </Pressable>
        <View style={styles.text}>
          {giveaway.artistId && <ArtistChips artistIds={[giveaway.artistId]} />}
          <Pressable role="link" onPress={openDetail} style={styles.link}>
            <Text variant="headline" numberOfLines={3}>
              {giveaway.title}
            </Text>
            <View style={styles.stage}>
              <Icon icon={stage.icon} size={14} color="textMuted" />
              <Text variant="caption" color="textMuted" style={styles.stageText}>
                {`${stage.text} · ${formatEntryCount(giveaway)}`}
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
  image: { width: 92, height: 92, borderRadius: radii.lg },
  text: { flex: 1, gap: spacing.xs },
  link: { gap: spacing.xs },
  stage: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stageText: { flex: 1 },
});

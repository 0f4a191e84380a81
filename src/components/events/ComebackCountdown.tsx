import { useNavigation } from '@react-navigation/native';
import { addWeeks } from 'date-fns/addWeeks';
import { LinearGradient } from 'expo-linear-gradient';
import Share2 from 'lucide-react-native/icons/share-2';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useArtistGradient } from '../../hooks/catalog/useArtistGradient';
import { useEvents } from '../../hooks/events/useEvents';
import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../services/events/countdownText';
import { findCountdownEvent } from '../../services/events/eventTimes';
import { openShareCard } from '../../stores/shareCardStore';
import { mediaColors, radii, spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ReminderBell } from './ReminderBell';

/** Shown only in the week before a followed artist's comeback. */
export function ComebackCountdown({ style }: { style: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const now = useNow();
  const { data: events = [] } = useEvents(now, addWeeks(now, 1), useFollowedArtistIds() ?? []);
  const event = findCountdownEvent(events, now);
  const gradient = useArtistGradient(event?.artistId);

  if (!event) return null;
  return (
    <View style={[styles.banner, style]}>
      <LinearGradient
        colors={gradient}
        start={{ x: 1, y: 0 }}
        end={{ x: 0, y: 0 }}
        locations={[0, 0.45]}
        style={StyleSheet.absoluteFill}
      />
      <Pressable
        role="link"
        onPress={() => navigation.navigate('Artist', { artistId: event.artistId, tab: 'events' })}
        style={styles.link}
      >
        <Text variant="label" numberOfLines={1} style={styles.text}>
          {event.title}
        </Text>
        <Text variant="headline" style={styles.text}>
          {formatCountdown(event, now)}
        </Text>
      </Pressable>
      <ReminderBell event={event} variant="overlay" />
      <IconButton
        variant="overlay"
        icon={Share2}
        iconSize={20}
        label="Share countdown"
        onPress={() => openShareCard({ event })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    overflow: 'hidden',
    paddingRight: spacing.sm,
    borderRadius: radii.xl,
  },
  link: { flex: 1, paddingLeft: spacing.lg, paddingVertical: 9 },
  text: { color: mediaColors.text },
});

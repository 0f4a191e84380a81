import { useNavigation } from '@react-navigation/native';
import { addWeeks } from 'date-fns/addWeeks';
import Share2 from 'lucide-react-native/icons/share-2';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useEvents } from '../../hooks/events/useEvents';
import { useNow } from '../../hooks/useNow';
import type { EventOutput } from '../../services/api/generated';
import { findCountdownEvent } from '../../services/events/eventTimes';
import { spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { CountdownArtwork } from './CountdownArtwork';
import { ReminderBell } from './ReminderBell';

interface ComebackCountdownProps {
  onShare?: (event: EventOutput) => void;
  style?: StyleProp<ViewStyle>;
}

/** Shown only in the week before a followed artist's comeback. */
export function ComebackCountdown({ onShare, style }: ComebackCountdownProps) {
  const navigation = useNavigation();
  const now = useNow();
  const { data: events = [] } = useEvents(now, addWeeks(now, 1), useFollowedArtistIds() ?? []);
  const event = findCountdownEvent(events, now);

  if (!event) return null;
  return (
    <View style={style}>
      <Pressable
        role="link"
        onPress={() => navigation.navigate('Artist', { artistId: event.artistId })}
      >
        <CountdownArtwork event={event} />
      </Pressable>
      <View style={styles.actions}>
        <ReminderBell event={event} variant="overlay" />
        {onShare && (
          <IconButton
            variant="overlay"
            icon={Share2}
            iconSize={20}
            label="Share countdown"
            onPress={() => onShare(event)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});

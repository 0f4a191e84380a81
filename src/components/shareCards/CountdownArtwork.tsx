import { format } from 'date-fns/format';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import type { EventOutput } from '../../services/api/generated';
import { formatCountdown } from '../../services/events/countdownText';
import { getEventStart } from '../../services/events/eventTimes';
import { mediaColors, radii, spacing } from '../../theme';
import { formatKstDateTime } from '../../utils/koreanTime';
import { StageArt } from '../music/StageArt';
import { Text } from '../ui/Text';

/** The picture of a countdown. Its readers live in any time zone, so its schedule is in KST. */
export function CountdownArtwork({ event }: { event: EventOutput }) {
  const now = useNow();

  return (
    <View style={styles.artwork}>
      <StageArt artistId={event.artistId} />
      <LinearGradient
        colors={[mediaColors.strongScrim, mediaColors.clearScrim, mediaColors.strongScrim]}
        locations={[0, 0.46, 0.85]}
        style={StyleSheet.absoluteFill}
      />
      <Text variant="heading" numberOfLines={2} allowFontScaling={false} style={styles.text}>
        {event.title}
      </Text>
      <View>
        <Text variant="title" allowFontScaling={false} style={styles.text}>
          {formatCountdown(event, now)}
        </Text>
        <Text variant="label" allowFontScaling={false} style={styles.text}>
          {event.startsAt
            ? formatKstDateTime(event.startsAt)
            : format(getEventStart(event), 'MMM d')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    aspectRatio: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: mediaColors.letterbox,
  },
  text: { textAlign: 'center', color: mediaColors.text },
});

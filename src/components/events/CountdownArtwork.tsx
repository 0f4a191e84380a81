import { format } from 'date-fns/format';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import type { EventOutput } from '../../services/api/generated';
import { formatEventTime, getCountdown, getEventStart } from '../../services/events/eventTimes';
import { COMPACT_FONT_SCALE, mediaColors, radii, spacing } from '../../theme';
import { StageArt } from '../music/StageArt';
import { Text } from '../ui/Text';

/** The picture of a countdown, without controls, so that it can also be exported. */
export function CountdownArtwork({ event }: { event: EventOutput }) {
  const countdown = getCountdown(event, useNow());
  const day = format(getEventStart(event), 'EEE, MMM d');

  return (
    <View style={styles.artwork}>
      <StageArt artistId={event.artistId} />
      <LinearGradient
        colors={[mediaColors.strongScrim, mediaColors.scrim]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.7, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <Text variant="overline" style={styles.text}>
        Comeback countdown
      </Text>
      <Text variant="heading" numberOfLines={2} style={styles.text}>
        {event.title}
      </Text>
      <Text variant="caption" style={styles.text}>
        {event.startsAt ? `${day} · ${formatEventTime(event.startsAt)}` : day}
      </Text>
      <View style={styles.units}>
        {countdown ? (
          <>
            <CountdownUnit value={countdown.days} label="d" />
            <CountdownUnit value={countdown.hours} label="h" />
            <CountdownUnit value={countdown.minutes} label="m" />
          </>
        ) : (
          <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
            {event.startsAt ? 'Out now' : 'Out today'}
          </Text>
        )}
      </View>
    </View>
  );
}

function CountdownUnit({ value, label }: { value: number; label: string }) {
  return (
    <Text variant="display" allowFontScaling={false} style={styles.text}>
      {value}
      <Text variant="labelStrong" style={styles.text}>{` ${label}`}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  artwork: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: mediaColors.letterbox,
  },
  text: { color: mediaColors.text },
  units: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});

import { StyleSheet, View } from 'react-native';
import type { EventOutput } from '../../services/api/generated';
import { formatEventTime } from '../../services/events/eventTimes';
import { Text } from '../ui/Text';
import { EventMarker } from './EventMarker';

/** An event's title and time, with detail beside the marker of its kind. */
export function EventSummary({ event, detail }: { event: EventOutput; detail?: string }) {
  return (
    <View style={styles.text}>
      <Text variant="bodyStrong">{event.title}</Text>
      <View style={styles.detail}>
        <EventMarker kind={event.kind} />
        <Text variant="caption" color="textMuted" style={styles.text}>
          {detail}
        </Text>
      </View>
      {event.startsAt && (
        <Text variant="caption" color="textMuted">
          {formatEventTime(event.startsAt)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

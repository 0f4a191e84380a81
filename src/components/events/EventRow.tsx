import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import type { EventOutput } from '../../services/api/generated';
import { formatEventTime } from '../../services/events/eventTimes';
import { spacing } from '../../theme';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { EventMarker } from './EventMarker';
import { ReminderBell } from './ReminderBell';

/** An event in the list of one day. It opens the artist's page. */
export function EventRow({ event }: { event: EventOutput }) {
  const navigation = useNavigation();
  const [artist] = useArtists([event.artistId]);

  return (
    <View style={styles.row}>
      <Pressable
        role="link"
        onPress={() => navigation.navigate('Artist', { artistId: event.artistId })}
        style={[styles.row, styles.link]}
      >
        {artist && <ArtistAvatar artist={artist} />}
        <View style={styles.text}>
          <Text variant="bodyStrong">{event.title}</Text>
          <View style={[styles.row, styles.artist]}>
            <EventMarker kind={event.kind} />
            <Text variant="caption" color="textMuted" style={styles.text}>
              {artist?.name}
            </Text>
          </View>
          {event.startsAt && (
            <Text variant="caption" color="textMuted">
              {formatEventTime(event.startsAt)}
            </Text>
          )}
        </View>
      </Pressable>
      <ReminderBell event={event} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
  artist: { gap: 6 },
});

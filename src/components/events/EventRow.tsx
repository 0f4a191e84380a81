import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import type { EventOutput } from '../../services/api/generated';
import { spacing } from '../../theme';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { Pressable } from '../ui/Pressable';
import { EventSummary } from './EventSummary';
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
        <EventSummary event={event} detail={artist?.name} />
      </Pressable>
      <ReminderBell event={event} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, gap: spacing.md, paddingVertical: spacing.sm },
});

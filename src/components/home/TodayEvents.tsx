import { StyleSheet, View } from 'react-native';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useEvents } from '../../hooks/events/useEvents';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { EventRow } from '../events/EventRow';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';

/** The followed artists' events of the fan's local day, when there are any. */
export function TodayEvents() {
  const now = useNow();
  const { data: events = [] } = useEvents(now, now, useFollowedArtistIds() ?? []);

  if (events.length === 0) return null;
  return (
    <View>
      <SectionTitle title="Today" />
      <Card style={styles.card}>
        {events.map(event => (
          <EventRow key={event.id} event={event} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});

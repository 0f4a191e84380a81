import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { EventOutput } from '../../services/api/generated';
import { formatEventTime, getEventStart } from '../../services/events/eventTimes';
import { radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { EventMarker } from './EventMarker';
import { ReminderBell } from './ReminderBell';

function formatDaysUntil(start: Date): string {
  const dayCount = differenceInCalendarDays(start, new Date());
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

/** An event in the list of one artist, with its date in front. */
export function UpcomingEventItem({ event }: { event: EventOutput }) {
  const styles = useStyles();
  const start = getEventStart(event);

  return (
    <Card style={styles.card}>
      <View style={styles.date}>
        <Text variant="overline" color="link">
          {format(start, 'MMM')}
        </Text>
        <Text variant="heading">{start.getDate()}</Text>
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{event.title}</Text>
        <View style={styles.distance}>
          <EventMarker kind={event.kind} />
          <Text variant="caption" color="textMuted">
            {formatDaysUntil(start)}
          </Text>
        </View>
        {event.startsAt && (
          <Text variant="caption" color="textMuted">
            {formatEventTime(event.startsAt)}
          </Text>
        )}
      </View>
      <ReminderBell event={event} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  date: {
    minWidth: 56,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1, paddingLeft: spacing.md },
  distance: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));

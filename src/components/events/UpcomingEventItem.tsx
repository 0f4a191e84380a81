import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { EventOutput } from '../../services/api/generated';
import { getEventStart } from '../../services/events/eventTimes';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { EventSummary } from './EventSummary';
import { ReminderBell } from './ReminderBell';

const DATE_TILE_SIZE = 58;

function formatDaysUntil(start: Date): string {
  const dayCount = differenceInCalendarDays(start, new Date());
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

/** An event in the list of one artist, led by its date. */
export function UpcomingEventItem({ event }: { event: EventOutput }) {
  const styles = useStyles();
  const start = getEventStart(event);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.event}>
        <View style={styles.date}>
          <Text variant="overline" color="link" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {format(start, 'MMM')}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {start.getDate()}
          </Text>
        </View>
        <EventSummary event={event} detail={formatDaysUntil(start)} />
      </View>
      <ReminderBell event={event} />
    </Card>
  );
}

export function UpcomingEventsSkeleton() {
  const styles = useStyles();

  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: 5 }, (_, index) => (
        <Card key={index} style={[styles.card, styles.skeleton]}>
          <SkeletonBlock width={DATE_TILE_SIZE} aspectRatio={1} radius={radii.lg} />
          <View style={styles.skeletonLines}>
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="30%" height={12} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  event: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: {
    minWidth: DATE_TILE_SIZE,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  skeleton: { gap: spacing.md },
  skeletonLines: { flex: 1, gap: spacing.sm },
}));

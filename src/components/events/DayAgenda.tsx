import { format } from 'date-fns/format';
import { isAfter } from 'date-fns/isAfter';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';
import type { EventOutput } from '../../services/api/generated';
import { getEventStart } from '../../services/events/eventTimes';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { EventRow } from './EventRow';

interface DayAgendaProps {
  day: Date;
  /** Earliest first. */
  monthEvents: EventOutput[];
  onSelectDay: (day: Date) => void;
}

/** The events of day. A day without any offers the month's next day that has one. */
export function DayAgenda({ day, monthEvents, onSelectDay }: DayAgendaProps) {
  const events = monthEvents.filter(event => isSameDay(getEventStart(event), day));
  if (events.length > 0) return events.map(event => <EventRow key={event.id} event={event} />);

  const nextStart = monthEvents.map(getEventStart).find(start => isAfter(start, day));
  return (
    <View style={styles.emptyDay}>
      <Text color="textMuted">
        {monthEvents.length > 0 ? 'Nothing on this day.' : 'Nothing this month for these artists.'}
      </Text>
      {nextStart && (
        <Button
          variant="plain"
          size="small"
          label={`Next: ${format(nextStart, 'MMM d')}`}
          onPress={() => onSelectDay(nextStart)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyDay: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

import type { UseQueryResult } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { isAfter } from 'date-fns/isAfter';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';
import { getLoadStatus } from '../../hooks/loadStatus';
import type { EventOutput } from '../../services/api/generated';
import { getEventStart } from '../../services/events/eventTimes';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from '../ui/Button';
import { RowsSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { EventRow } from './EventRow';

interface DayAgendaProps {
  day: Date;
  /** The events of the month, earliest first. */
  query: UseQueryResult<EventOutput[], unknown>;
  /** Offered when the month has no event. */
  emptyMonthAction?: ButtonProps;
  onSelectDay: (day: Date) => void;
}

/** The events of day. A day without any offers the month's next day that has one. */
export function DayAgenda({ day, query, emptyMonthAction, onSelectDay }: DayAgendaProps) {
  const status = getLoadStatus(query);
  if (status === 'loading') return <RowsSkeleton rowCount={1} />;
  if (status === 'offline') return <AgendaMessage text="Events will load once you’re online." />;
  if (!query.data) {
    const retryAction = { label: 'Retry', onPress: () => query.refetch() };
    return <AgendaMessage text="Couldn’t load events." action={retryAction} />;
  }
  if (query.data.length === 0) {
    return <AgendaMessage text="Nothing this month." action={emptyMonthAction} />;
  }

  const events = query.data.filter(event => isSameDay(getEventStart(event), day));
  if (events.length > 0) return events.map(event => <EventRow key={event.id} event={event} />);

  const nextStart = query.data.map(getEventStart).find(start => isAfter(start, day));
  const nextDayAction = nextStart && {
    label: `Next: ${format(nextStart, 'MMM d')}`,
    onPress: () => onSelectDay(nextStart),
  };
  return <AgendaMessage text="Nothing on this day." action={nextDayAction} />;
}

function AgendaMessage({ text, action }: { text: string; action?: ButtonProps }) {
  return (
    <View style={styles.message}>
      <Text color="textMuted">{text}</Text>
      {action && <Button variant="plain" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    // The height of one EventRow, so that the card keeps its size between most days.
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

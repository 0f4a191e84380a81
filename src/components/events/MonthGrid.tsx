import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { startOfMonth } from 'date-fns/startOfMonth';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { EventOutput } from '../../services/api/generated';
import { getEventStart } from '../../services/events/eventTimes';
import { COMPACT_FONT_SCALE, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { EVENT_KIND_OPTIONS, EventMarker } from './EventMarker';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

interface MonthGridProps {
  /** The grid shows the month of this day. */
  selectedDay: Date;
  events: EventOutput[];
  onSelectDay: (day: Date) => void;
}

export function MonthGrid({ selectedDay, events, onSelectDay }: MonthGridProps) {
  const styles = useStyles();
  const mondays = eachWeekOfInterval(
    { start: startOfMonth(selectedDay), end: endOfMonth(selectedDay) },
    { weekStartsOn: 1 },
  );
  const eventDates = events.map(event => getEventStart(event).getDate());

  function renderDay(day: Date) {
    if (!isSameMonth(day, selectedDay)) return <View key={day.getDay()} style={styles.column} />;
    return (
      <DayCell
        key={day.getDay()}
        day={day}
        events={events.filter((_, index) => eventDates[index] === day.getDate())}
        isSelected={isSameDay(day, selectedDay)}
        onPress={() => onSelectDay(day)}
      />
    );
  }

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text
            key={index}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.column}
          >
            {initial}
          </Text>
        ))}
      </View>
      {mondays.map(monday => (
        <View key={monday.getTime()} style={styles.week}>
          {WEEKDAY_INITIALS.map((_, offset) => renderDay(addDays(monday, offset)))}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps {
  day: Date;
  events: EventOutput[];
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ day, events, isSelected, onPress }: DayCellProps) {
  const styles = useStyles();
  const kinds = EVENT_KIND_OPTIONS.filter(({ value }) => events.some(({ kind }) => kind === value));

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${format(day, 'MMMM d')}, ${formatQuantity(events.length, 'event')}`}
      onPress={onPress}
      style={[styles.column, styles.cell]}
    >
      <View style={[styles.number, isToday(day) && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isSelected || isToday(day) ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {day.getDate()}
        </Text>
      </View>
      <View style={styles.markers}>
        {kinds.map(({ value }) => (
          <EventMarker key={value} kind={value} />
        ))}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.sm },
  column: { flex: 1 },
  cell: { minHeight: TOUCH_TARGET_SIZE + spacing.xs, alignItems: 'center' },
  number: {
    minWidth: 34,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  markers: { height: 11, flexDirection: 'row', alignItems: 'center', gap: 3 },
}));

import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isThisMonth } from 'date-fns/isThisMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useEvents } from '../../hooks/events/useEvents';
import { spacing } from '../../theme';
import type { Option } from '../../types/options';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { Text } from '../ui/Text';
import { DayAgenda } from './DayAgenda';
import { EventMarkerLegend } from './EventMarker';
import { MonthGrid } from './MonthGrid';

type CalendarScope = 'followed' | 'all';

const SCOPE_OPTIONS: Option<CalendarScope>[] = [
  { value: 'followed', label: 'My artists' },
  { value: 'all', label: 'All artists' },
];

export function CalendarCard() {
  const styles = useStyles();
  const followedIds = useFollowedArtistIds() ?? [];
  const [scope, setScope] = useState<CalendarScope>('followed');
  const [selectedDay, setSelectedDay] = useState(() => new Date());
  const month = startOfMonth(selectedDay);
  const query = useEvents(month, endOfMonth(month), scope === 'all' ? undefined : followedIds);
  const showAllAction = { label: 'Show all artists', onPress: () => setScope('all') };

  function selectMonth(firstDay: Date) {
    setSelectedDay(isThisMonth(firstDay) ? new Date() : firstDay);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-live="polite" variant="headline" style={styles.month}>
          {format(month, 'MMMM yyyy')}
        </Text>
        {!isThisMonth(month) && (
          <Button
            variant="plain"
            size="small"
            label="Today"
            onPress={() => setSelectedDay(new Date())}
          />
        )}
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => selectMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => selectMonth(addMonths(month, 1))}
        />
      </View>
      <SegmentedTabs
        options={SCOPE_OPTIONS}
        value={scope}
        onChange={setScope}
        style={styles.scope}
      />
      <MonthGrid selectedDay={selectedDay} events={query.data ?? []} onSelectDay={setSelectedDay} />
      <EventMarkerLegend />
      <View style={styles.agenda}>
        <Text variant="overline" color="textMuted">
          {format(selectedDay, 'EEEE, MMMM d')}
        </Text>
        <DayAgenda
          day={selectedDay}
          query={query}
          emptyMonthAction={scope === 'followed' ? showAllAction : undefined}
          onSelectDay={setSelectedDay}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingLeft: spacing.sm },
  scope: { marginHorizontal: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.lg },
  agenda: {
    marginHorizontal: spacing.sm,
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

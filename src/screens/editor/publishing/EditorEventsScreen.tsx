import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { ArtistRecordCard } from '../../../components/editor/ArtistRecordCard';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { formatRecordDate, formatRecordTime } from '../../../components/editor/recordDates';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { listEditorEventsInfiniteOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '../../../types/navigation';
import type { Option } from '../../../types/options';

type Period = 'upcoming' | 'past';

const PERIOD_OPTIONS: Option<Period>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function EditorEventsScreen({ navigation }: ScreenProps<'EditorEvents'>) {
  const [period, setPeriod] = useState<Period>('upcoming');
  const query = usePagedQuery(listEditorEventsInfiniteOptions({ query: { period } }));

  return (
    <EditorListScreen
      title="Events"
      tabs={{ options: PERIOD_OPTIONS, value: period, onChange: setPeriod }}
      query={query}
      skeletonLayout="artist"
      creation={{ label: 'New event', onPress: () => navigation.navigate('EditorEventForm', {}) }}
      emptyState={{
        icon: CalendarDays,
        title: `No ${period} events`,
        message: 'Add comebacks and shows. Birthdays and anniversaries appear by themselves.',
      }}
      renderItem={({ item: event }) => (
        <ArtistRecordCard
          artistId={event.artistId}
          title={event.title}
          detail={event.startsAt ? formatRecordTime(event.startsAt) : formatRecordDate(event.date)}
          onPress={() => navigation.navigate('EditorEventForm', { eventId: event.id })}
        />
      )}
    />
  );
}

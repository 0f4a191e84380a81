import Flame from 'lucide-react-native/icons/flame';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import { useState } from 'react';
import { EditorNote } from '../../../components/content/EditorNote';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { EditorRecordCard } from '../../../components/editor/EditorRecordCard';
import { RecordThumbnail } from '../../../components/editor/RecordThumbnail';
import { useUnfilteredTrendingItems } from '../../../hooks/discover/useTrendingItems';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { listTrendingNotesInfiniteOptions } from '../../../services/api/generated/@tanstack/react-query.gen';
import type { ScreenProps } from '../../../types/navigation';
import type { Option } from '../../../types/options';
import { formatAge } from '../../../utils/dates';

type Segment = 'trending' | 'noted';

const SEGMENTS: Option<Segment>[] = [
  { value: 'trending', label: 'Trending now' },
  { value: 'noted', label: 'All notes' },
];

export function EditorTrendingNotesScreen({ navigation }: ScreenProps<'EditorTrendingNotes'>) {
  const [segment, setSegment] = useState<Segment>('trending');
  const trendingItems = useUnfilteredTrendingItems();
  const notedItems = usePagedQuery(listTrendingNotesInfiniteOptions());
  const emptyStates = {
    trending: {
      icon: Flame,
      title: 'Nothing is trending yet',
      message: 'Items appear here after the next ranking, within 15 minutes of arriving.',
    },
    noted: {
      icon: MessageSquareQuote,
      title: 'No notes yet',
      message: 'Pick a trending item and tell fans why it matters.',
      action: { label: 'Pick an item', onPress: () => setSegment('trending') },
    },
  };

  return (
    <EditorListScreen
      title="Trending notes"
      tabs={{ options: SEGMENTS, value: segment, onChange: setSegment }}
      query={segment === 'trending' ? trendingItems : notedItems}
      emptyState={emptyStates[segment]}
      renderItem={({ item, index }) => (
        <EditorRecordCard
          title={item.title}
          thumbnail={<RecordThumbnail url={item.thumbUrl} />}
          status={segment === 'trending' ? { label: `No. ${index + 1}`, color: 'link' } : undefined}
          detail={item.editorNote ? formatAge(item.publishedAt) : 'Tap to add a note'}
          onPress={() => navigation.navigate('EditorTrendingNoteForm', { itemId: item.id })}
        >
          {item.editorNote && <EditorNote note={item.editorNote} />}
        </EditorRecordCard>
      )}
    />
  );
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Rss from 'lucide-react-native/icons/rss';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { SourceCard } from '../../../components/editor/sources/SourceCard';
import type { StatusMessageProps } from '../../../components/ui/StatusMessage';
import { useSourceList } from '../../../hooks/editor/useSourceList';
import type { ScreenProps } from '../../../types/navigation';
import type { SourceFilter } from '../../../types/navigation/editorRoutes';
import type { Option } from '../../../types/options';

const FILTER_OPTIONS: Option<SourceFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'failing', label: 'Failing' },
  { value: 'paused', label: 'Paused' },
];

const EMPTY_STATES: Record<SourceFilter | 'search', StatusMessageProps> = {
  all: {
    icon: Rss,
    title: 'No sources yet',
    message: 'Add an RSS or Atom feed, and Fanchant reads it every 15 minutes.',
  },
  failing: {
    icon: CircleCheck,
    title: 'Every source is working',
    message: 'A source that can’t be read will show up here, with the reason.',
    action: undefined,
  },
  paused: {
    icon: CirclePause,
    title: 'Nothing is paused',
    message: 'Open a source to pause it. Its items stay in the feed.',
    action: undefined,
  },
  search: {
    icon: SearchX,
    title: 'No matching source',
    message: 'Try another name or address, or add it as a new source.',
  },
};

export function EditorSourcesScreen({ navigation, route }: ScreenProps<'EditorSources'>) {
  const [filter, setFilter] = useState(route.params?.status ?? 'all');
  const [searchText, setSearchText] = useState('');
  const query = useSourceList(filter, searchText);

  return (
    <EditorListScreen
      title="Sources"
      query={query}
      creation={{ label: 'New source', onPress: () => navigation.navigate('EditorSourceForm', {}) }}
      emptyState={EMPTY_STATES[searchText.trim() ? 'search' : filter]}
      search={{ label: 'Search sources', value: searchText, onChangeText: setSearchText }}
      tabs={{ options: FILTER_OPTIONS, value: filter, onChange: setFilter }}
      renderItem={({ item: source }) => (
        <SourceCard
          source={source}
          onPress={() => navigation.navigate('EditorSourceForm', { sourceId: source.id })}
        />
      )}
    />
  );
}

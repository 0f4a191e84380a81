import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Rss from 'lucide-react-native/icons/rss';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditorListScreen } from '../../../components/editor/EditorListScreen';
import { SourceCard } from '../../../components/sources/SourceCard';
import { SearchField } from '../../../components/ui/SearchField';
import { SegmentedTabs } from '../../../components/ui/SegmentedTabs';
import type { StatusMessageProps } from '../../../components/ui/StatusMessage';
import { useSourceList } from '../../../hooks/sources/useSourceList';
import { LIMITS } from '../../../services/api/limits';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import type { SourceFilter } from '../../../types/navigation/editorSourceRoutes';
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
      toolbar={
        <View style={styles.toolbar}>
          <SearchField
            label="Search sources"
            maxLength={LIMITS.searchQueryLength}
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedTabs options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        </View>
      }
      renderItem={({ item: source }) => (
        <SourceCard
          source={source}
          onPress={() => navigation.navigate('EditorSourceForm', { sourceId: source.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

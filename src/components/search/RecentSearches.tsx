import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import {
  clearRecentSearches,
  removeRecentSearch,
  useRecentSearchStore,
} from '../../stores/recentSearchStore';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { SearchSection } from './SearchSection';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }) {
  const queries = useRecentSearchStore(state => state.queries);

  if (queries.length === 0) return null;
  return (
    <SearchSection title="Recent" action={{ label: 'Clear all', onPress: clearRecentSearches }}>
      {queries.map(query => (
        <View key={query} style={styles.row}>
          <Pressable
            aria-label={`Search for ${query}`}
            onPress={() => onSelect(query)}
            style={[styles.row, styles.query]}
          >
            <Icon icon={Clock} size={18} color="textMuted" />
            <Text numberOfLines={1} style={styles.text}>
              {query}
            </Text>
          </Pressable>
          <IconButton
            icon={X}
            label={`Remove ${query} from recent searches`}
            iconSize={18}
            color="textMuted"
            onPress={() => removeRecentSearch(query)}
          />
        </View>
      ))}
    </SearchSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  query: { flex: 1, minHeight: TOUCH_TARGET_SIZE, gap: spacing.md, paddingLeft: spacing.xs },
  text: { flex: 1 },
});

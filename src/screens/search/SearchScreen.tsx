import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RecentSearches } from '../../components/search/RecentSearches';
import { ResultTabs } from '../../components/search/ResultTabs';
import { SearchSuggestions } from '../../components/search/SearchSuggestions';
import { BackButton } from '../../components/ui/BackButton';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { SearchField } from '../../components/ui/SearchField';
import { createThemedStyles } from '../../context/ThemeContext';
import { useSearchText } from '../../hooks/search/useSearchText';
import { LIMITS } from '../../services/api/limits';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isGuest = useCurrentUserId() === null;
  const { text, query, changeText, submitText } = useSearchText(route.params?.initialText);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <BackButton />
        <View style={styles.field}>
          <SearchField
            autoFocus={!route.params?.initialText}
            label="Search Fanchant"
            placeholder={isGuest ? 'Artists, news, #hashtags' : 'Artists, news, #tags, fans'}
            maxLength={LIMITS.searchQueryLength}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={() => submitText(text)}
          />
        </View>
      </View>
      <OfflineBanner />
      {query ? (
        <ResultTabs query={query} />
      ) : (
        <ScreenScrollView>
          <RecentSearches onSelect={submitText} />
          <SearchSuggestions />
        </ScreenScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  field: { flex: 1 },
}));

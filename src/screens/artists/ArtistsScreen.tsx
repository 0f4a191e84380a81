import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { ArtistsOverview, ArtistsOverviewSkeleton } from '../../components/artists/ArtistsOverview';
import { TabScreen } from '../../components/shell/TabScreen';
import { QueryView } from '../../components/ui/QueryView';
import { useTheme } from '../../context/ThemeContext';
import { useArtistCatalog } from '../../hooks/catalog/useArtistCatalog';
import { useRefresh } from '../../hooks/useRefresh';
import { invalidateOperations } from '../../services/api/queryCache';
import { spacing } from '../../theme';

export function ArtistsScreen() {
  const { colors } = useTheme();
  const scrollView = useRef<ScrollView>(null);
  const catalog = useArtistCatalog();
  const { isRefreshing, refresh } = useRefresh(() =>
    invalidateOperations('listPinnedAnnouncements', 'listArtists', 'listSongs', 'listEvents'),
  );
  useScrollToTop(scrollView);

  return (
    <TabScreen title="Artists">
      {({ progressViewOffset, ...scrollProps }) => (
        <ScrollView
          ref={scrollView}
          {...scrollProps}
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refresh}
              progressViewOffset={progressViewOffset}
              tintColor={colors.textMuted}
              colors={[colors.primary]}
              progressBackgroundColor={colors.surface}
            />
          }
        >
          <QueryView
            query={catalog}
            skeleton={<ArtistsOverviewSkeleton />}
            failureTitle="Couldn’t load artists"
            statusStyle={styles.status}
          >
            {artists => <ArtistsOverview catalog={artists} />}
          </QueryView>
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg },
});

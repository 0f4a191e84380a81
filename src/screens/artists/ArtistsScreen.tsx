import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { AnnouncementCarousel } from '../../components/artists/AnnouncementCarousel';
import { DirectoryPreview } from '../../components/artists/DirectoryPreview';
import { HotArtistCarousel, HotArtistsSkeleton } from '../../components/artists/HotArtistCarousel';
import { CalendarCard } from '../../components/events/CalendarCard';
import { EmptySongChart, SongRow } from '../../components/music/SongRow';
import { TabScreen } from '../../components/shell/TabScreen';
import { QueryView } from '../../components/ui/QueryView';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { useTheme } from '../../context/ThemeContext';
import { rankHotArtists } from '../../hooks/artists/rankHotArtists';
import { useArtistCatalog } from '../../hooks/catalog/useArtistCatalog';
import { useSongChart } from '../../hooks/music/useSongChart';
import { useRefresh } from '../../hooks/useRefresh';
import { invalidateOperations } from '../../services/api/queryCache';
import { spacing } from '../../theme';

const HOT_ARTIST_COUNT = 10;
const SONG_COUNT = 3;

export function ArtistsScreen() {
  const { colors } = useTheme();
  const scrollView = useRef<ScrollView>(null);
  const catalog = useArtistCatalog();
  const songChart = useSongChart();
  const { isRefreshing, refresh } = useRefresh(() =>
    invalidateOperations('listPinnedAnnouncements', 'listArtists', 'listSongs', 'listEvents'),
  );
  useScrollToTop(scrollView);

  return (
    <TabScreen title="Artists">
      {({ progressViewOffset, contentContainerStyle, ...scrollProps }) => (
        <ScrollView
          ref={scrollView}
          {...scrollProps}
          contentContainerStyle={[styles.sections, contentContainerStyle]}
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
          <AnnouncementCarousel />
          <View>
            <SeeAllTitle title="Hot Artists" screenName="HotArtists" />
            <QueryView
              query={catalog}
              skeleton={<HotArtistsSkeleton />}
              failureTitle="Couldn’t load artists"
              statusStyle={styles.inset}
            >
              {artists => <HotArtistCarousel artists={rankHotArtists(artists, HOT_ARTIST_COUNT)} />}
            </QueryView>
          </View>
          <View>
            <SeeAllTitle title="Songs" screenName="Songs" />
            <QueryView
              query={songChart}
              skeleton={<RowsSkeleton rowCount={SONG_COUNT} />}
              failureTitle="Couldn’t load songs"
              statusStyle={styles.inset}
            >
              {songs => (
                <View style={styles.inset}>
                  {songs.length === 0 && <EmptySongChart />}
                  {songs.slice(0, SONG_COUNT).map(song => (
                    <SongRow key={song.id} song={song} />
                  ))}
                </View>
              )}
            </QueryView>
          </View>
          <View style={styles.inset}>
            <SectionTitle title="Calendar" />
            <CalendarCard />
          </View>
          {catalog.data && (
            <View>
              <SeeAllTitle title="Directory" screenName="ArtistDirectory" />
              <DirectoryPreview catalog={catalog.data} />
            </View>
          )}
        </ScrollView>
      )}
    </TabScreen>
  );
}

interface SeeAllTitleProps {
  title: string;
  screenName: 'HotArtists' | 'Songs' | 'ArtistDirectory';
}

function SeeAllTitle({ title, screenName }: SeeAllTitleProps) {
  const navigation = useNavigation();

  return (
    <SectionTitle
      title={title}
      action={{
        label: 'See all',
        'aria-label': `See all: ${title}`,
        onPress: () => navigation.navigate(screenName),
      }}
      style={styles.inset}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
});

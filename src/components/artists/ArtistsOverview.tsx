import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { rankHotArtists } from '../../hooks/artists/rankHotArtists';
import { usePinnedAnnouncements } from '../../hooks/artists/usePinnedAnnouncements';
import type { ArtistSummary } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { CalendarCard } from '../events/CalendarCard';
import { SongChartPreview, SongChartPreviewSkeleton } from '../music/SongChartPreview';
import { SectionTitle } from '../ui/SectionTitle';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { AnnouncementCarousel } from './AnnouncementCarousel';
import { DirectoryPreview } from './DirectoryPreview';
import { HotArtistCarousel, HotArtistsSkeleton } from './HotArtistCarousel';

const HOT_ARTIST_COUNT = 10;

/** The sections of the Artists tab. */
export function ArtistsOverview({ catalog }: { catalog: ArtistSummary[] }) {
  const announcements = usePinnedAnnouncements();

  // Announcements come first, so their arrival would move the controls below them.
  if (announcements.status === 'loading') {
    return (
      <View style={styles.inset}>
        <ArtistsOverviewSkeleton />
      </View>
    );
  }
  return (
    <>
      <AnnouncementCarousel query={announcements} />
      <SeeAllTitle title="Hot Artists" screenName="HotArtists" />
      <HotArtistCarousel artists={rankHotArtists(catalog, HOT_ARTIST_COUNT)} />
      <SeeAllTitle title="Songs" screenName="Songs" />
      <View style={styles.inset}>
        <SongChartPreview />
        <SectionTitle title="Calendar" style={styles.title} />
        <CalendarCard />
      </View>
      <SeeAllTitle title="Directory" screenName="ArtistDirectory" />
      <View style={styles.inset}>
        <DirectoryPreview catalog={catalog} />
      </View>
    </>
  );
}

export function ArtistsOverviewSkeleton() {
  return (
    <>
      <SectionTitle title="Hot Artists" style={styles.title} />
      <HotArtistsSkeleton />
      <SectionTitle title="Songs" style={styles.title} />
      <SongChartPreviewSkeleton />
      <SectionTitle title="Calendar" style={styles.title} />
      <Skeleton>
        <SkeletonBlock aspectRatio={0.8} radius={radii.xl} />
      </Skeleton>
    </>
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
      style={[styles.title, styles.inset]}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
});

import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { ArtistChips } from '../../components/catalog/ArtistChips';
import { AlbumArtwork } from '../../components/music/Artwork';
import { TrackRow } from '../../components/music/TrackRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { createThemedStyles } from '../../context/ThemeContext';
import type { AlbumDetail } from '../../services/api/generated';
import { getAlbumOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { ALBUM_KIND_LABELS, formatReleaseDate } from '../../services/music/albumFormats';
import { radii, spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { formatQuantity } from '../../utils/numbers';

const COVER_WIDTH = '62%';

export function AlbumScreen({ route }: ScreenProps<'Album'>) {
  const query = useQuery(getAlbumOptions({ path: { id: route.params.albumId } }));

  return (
    <Screen title={ALBUM_KIND_LABELS[query.data?.kind ?? 'album']}>
      <QueryView query={query} skeleton={<AlbumSkeleton />}>
        {album => (
          <ScreenScrollView>
            <AlbumHeader album={album} />
            <ListGroup title="Tracks">
              {album.tracks.map(track => (
                <TrackRow key={track.position} track={track} />
              ))}
            </ListGroup>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function AlbumHeader({ album }: { album: AlbumDetail }) {
  const styles = useStyles();
  const details = [formatReleaseDate(album.releaseDate), formatQuantity(album.trackCount, 'track')];

  return (
    <View style={styles.header}>
      <AlbumArtwork
        url={album.coverUrl}
        artistId={album.artistId}
        subjectId={album.id}
        style={styles.cover}
      />
      <Text role="heading" variant="title" align="center">
        {album.title}
      </Text>
      <ArtistChips artistIds={[album.artistId]} />
      <Text variant="caption" color="textMuted" align="center">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

function AlbumSkeleton() {
  const styles = useStyles();

  return (
    <Skeleton style={styles.header}>
      <SkeletonBlock width={COVER_WIDTH} aspectRatio={1} radius={radii.xl} />
      <SkeletonBlock width="50%" height={28} />
      <SkeletonBlock width="35%" height={20} />
      <SkeletonBlock height={280} radius={radii.xl} />
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  header: { alignItems: 'center', gap: spacing.sm },
  cover: {
    width: COVER_WIDTH,
    marginBottom: spacing.sm,
    borderRadius: radii.xl,
    boxShadow: shadows.raised,
  },
}));

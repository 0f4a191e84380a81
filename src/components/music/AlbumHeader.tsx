import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import type { AlbumDetail } from '../../services/api/generated';
import { formatAlbumLength, formatReleaseDate } from '../../services/music/albumFormats';
import { radii, spacing } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { ArtistChips } from '../catalog/ArtistChips';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { AlbumArtwork } from './Artwork';

export function AlbumHeader({ album }: { album: AlbumDetail }) {
  const styles = useStyles();
  const details = [
    formatReleaseDate(album.releaseDate),
    formatQuantity(album.trackCount, 'track'),
    formatAlbumLength(album.tracks.map(track => track.durationSeconds)),
  ];

  return (
    <View style={styles.header}>
      <AlbumArtwork
        url={album.coverUrl}
        artistId={album.artistId}
        subjectId={album.id}
        style={[styles.cover, styles.raised]}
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

export function AlbumHeaderSkeleton() {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.cover}>
        <SkeletonBlock aspectRatio={1} radius={radii.xl} />
      </View>
      <SkeletonBlock width="50%" height={28} />
      <SkeletonBlock width={76} height={26} radius={radii.pill} />
      <SkeletonBlock width="45%" />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  header: { alignItems: 'center', gap: spacing.sm },
  cover: { width: '62%', marginBottom: spacing.sm, borderRadius: radii.xl },
  raised: { boxShadow: shadows.raised },
}));

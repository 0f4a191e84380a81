import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { AlbumSummary } from '../../services/api/generated';
import { formatAlbumDetails } from '../../services/music/albumFormats';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { Pressable } from '../ui/Pressable';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { AlbumArtwork } from './Artwork';

/** One row of the album grid, with one or two albums. */
export function AlbumTileRow({ albums }: { albums: AlbumSummary[] }) {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {albums.map((album, column) => (
        <Pressable
          // A key that changed with the album would keep the list from recycling the row.
          key={column}
          role="link"
          onPress={() => navigation.dispatch(StackActions.push('Album', { albumId: album.id }))}
          style={styles.tile}
        >
          <AlbumArtwork
            url={album.coverUrl}
            artistId={album.artistId}
            subjectId={album.id}
            style={styles.cover}
          />
          <View>
            <Text variant="subheading" numberOfLines={3} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {album.title}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.details}
            >
              {formatAlbumDetails(album)}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

export function AlbumGridSkeleton() {
  return (
    <Skeleton style={styles.row}>
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} style={styles.tile}>
          <SkeletonBlock aspectRatio={1} radius={radii.lg} />
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="50%" height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.lg,
  },
  tile: { width: '48%', gap: spacing.sm },
  // Fits one line on a 320 dp phone.
  details: { fontSize: 12 },
  cover: { borderRadius: radii.lg },
});

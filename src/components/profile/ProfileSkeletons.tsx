import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { BANNER_HEIGHT } from './ProfileBanner';

export const GRID_TILE_PADDING = 1;

function TileRows() {
  return (
    <View style={styles.grid}>
      {Array.from({ length: 9 }, (_, index) => (
        <View key={index} style={styles.tile}>
          <SkeletonBlock aspectRatio={1} radius={0} />
        </View>
      ))}
    </View>
  );
}

export function ProfileGridSkeleton() {
  return (
    <Skeleton>
      <TileRows />
    </Skeleton>
  );
}

export function ProfileSkeleton() {
  return (
    <Skeleton style={styles.profile}>
      <SkeletonBlock height={BANNER_HEIGHT} radius={radii.xl} />
      <SkeletonBlock width="50%" height={24} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock width="60%" />
      <SkeletonBlock height={62} radius={radii.lg} />
      <SkeletonBlock height={46} radius={radii.lg} />
      <TileRows />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '33.3%', padding: GRID_TILE_PADDING },
});

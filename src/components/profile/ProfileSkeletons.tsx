import { StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { PROFILE_AVATAR_SIZE } from './ProfileSummary';
import { getGridTileStyle } from './gridLayout';

const TILE_COUNT = 9;

function TileRows() {
  return (
    <View style={styles.grid}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={index} style={[styles.tile, getGridTileStyle(index, TILE_COUNT)]}>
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
      <View style={styles.row}>
        <SkeletonBlock width={PROFILE_AVATAR_SIZE} aspectRatio={1} radius={radii.pill} />
        <SkeletonBlock width={140} height={TOUCH_TARGET_SIZE} radius={radii.lg} />
      </View>
      <SkeletonBlock width="50%" height={24} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock width="60%" />
      <View style={styles.row}>
        <SkeletonBlock width="31%" height={62} radius={radii.lg} />
        <SkeletonBlock width="31%" height={62} radius={radii.lg} />
        <SkeletonBlock width="31%" height={62} radius={radii.lg} />
      </View>
      <SkeletonBlock height={46} radius={radii.lg} />
      <TileRows />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  profile: { gap: spacing.md, paddingTop: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '33.3%' },
});

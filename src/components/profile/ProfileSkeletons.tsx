import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { BackButton } from '../ui/BackButton';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { BANNER_HEIGHT } from './ProfileBanner';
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

/** The whole screen, with the banner and the back button at their loaded positions. */
export function ProfileSkeleton() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <Skeleton>
        <SkeletonBlock height={insets.top + BANNER_HEIGHT} radius={0} />
        <View style={styles.details}>
          <View style={styles.row}>
            <View style={[styles.avatarRing, { backgroundColor: colors.background }]}>
              <SkeletonBlock width={PROFILE_AVATAR_SIZE} aspectRatio={1} radius={radii.pill} />
            </View>
            <SkeletonBlock width={140} height={TOUCH_TARGET_SIZE} radius={radii.lg} />
          </View>
          <SkeletonBlock width="50%" height={26} />
          <SkeletonBlock width="90%" />
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="70%" height={24} radius={radii.pill} />
          <View style={styles.row}>
            <SkeletonBlock width="31%" height={62} radius={radii.lg} />
            <SkeletonBlock width="31%" height={62} radius={radii.lg} />
            <SkeletonBlock width="31%" height={62} radius={radii.lg} />
          </View>
          <SkeletonBlock height={46} radius={radii.lg} />
          <TileRows />
        </View>
      </Skeleton>
      <BackButton style={[styles.backButton, { top: insets.top + spacing.xs }]} />
    </View>
  );
}

export function ProfileFormSkeleton() {
  return (
    <Skeleton style={styles.form}>
      <SkeletonBlock width={112} aspectRatio={1} radius={radii.pill} />
      <SkeletonBlock height={52} radius={radii.lg} />
      <SkeletonBlock height={132} radius={radii.lg} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  backButton: { position: 'absolute', left: spacing.lg },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg },
  avatarRing: {
    marginTop: -PROFILE_AVATAR_SIZE / 2,
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '33.3%' },
  form: { alignItems: 'center', gap: 64 },
});

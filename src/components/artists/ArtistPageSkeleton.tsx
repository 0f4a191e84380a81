import { StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { TOP_BAR_HEIGHT } from '../shell/FloatingTopBar';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { BANNER_HEIGHT } from './ArtistHero';

export function ArtistPageSkeleton() {
  return (
    <Skeleton style={[styles.stack, styles.page]}>
      <Card style={styles.stack}>
        <View style={styles.identity}>
          <SkeletonBlock width={60} height={60} radius={radii.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={24} />
            <SkeletonBlock width="75%" height={12} />
          </View>
        </View>
        <SkeletonBlock height={28} radius={radii.pill} />
        <SkeletonBlock height={TOUCH_TARGET_SIZE} radius={radii.lg} />
      </Card>
      <SkeletonBlock height={TOUCH_TARGET_SIZE} radius={radii.lg} />
      <SkeletonBlock aspectRatio={1.2} radius={radii.xl} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  // Puts the card where ArtistHero will show it.
  page: { marginTop: BANNER_HEIGHT - TOP_BAR_HEIGHT - spacing.sm },
  stack: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

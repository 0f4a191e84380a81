import { StyleSheet, View } from 'react-native';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { PRIZE_THUMBNAIL_SIZE } from './GiveawayCard';
import { PRIZE_ASPECT_RATIO } from './GiveawaySummary';

export function GiveawayCardsSkeleton({ cardCount }: { cardCount: number }) {
  return (
    <Skeleton style={styles.column}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.column}>
          <View style={styles.row}>
            <SkeletonBlock width={PRIZE_THUMBNAIL_SIZE} aspectRatio={1} radius={radii.lg} />
            <View style={[styles.column, styles.text]}>
              <SkeletonBlock width={72} height={24} radius={radii.pill} />
              <SkeletonBlock width="90%" height={18} />
              <SkeletonBlock width="70%" height={12} />
            </View>
          </View>
          <SkeletonBlock height={TOUCH_TARGET_SIZE} radius={radii.lg} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function GiveawayDetailSkeleton() {
  return (
    <Skeleton>
      <Card isPadded={false}>
        <SkeletonBlock aspectRatio={PRIZE_ASPECT_RATIO} radius={0} />
        <View style={[styles.column, styles.body]}>
          <SkeletonBlock width={120} height={24} radius={radii.pill} />
          <SkeletonBlock width="80%" height={24} />
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
          <View style={styles.figures}>
            {Array.from({ length: 3 }, (_, index) => (
              <SkeletonBlock key={index} width="31.5%" height={62} radius={radii.lg} />
            ))}
          </View>
        </View>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  body: { padding: spacing.lg },
  figures: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
});

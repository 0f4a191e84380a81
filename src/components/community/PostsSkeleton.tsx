import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function PostsSkeleton({ postCount = 2 }: { postCount?: number }) {
  return (
    <Skeleton style={styles.cards}>
      {Array.from({ length: postCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.byline}>
            <SkeletonBlock width={40} height={40} radius={radii.pill} />
            <View style={styles.names}>
              <SkeletonBlock width={110} />
              <SkeletonBlock width={40} height={11} />
            </View>
          </View>
          <View style={styles.caption}>
            <SkeletonBlock width="95%" />
            <SkeletonBlock width="55%" />
          </View>
          <SkeletonBlock aspectRatio={5 / 4} radius={radii.lg} />
          <SkeletonBlock width={76} height={24} radius={radii.pill} />
          <View style={styles.actions}>
            <SkeletonBlock width={48} height={18} />
            <SkeletonBlock width={48} height={18} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
  card: { gap: spacing.md },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { gap: 6 },
  caption: { gap: spacing.sm, paddingVertical: 2 },
  actions: { flexDirection: 'row', gap: spacing.lg, marginTop: spacing.md },
});

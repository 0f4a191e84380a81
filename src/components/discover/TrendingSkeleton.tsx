import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { HERO_ASPECT_RATIO } from './TrendingCard';

export function TrendingSkeleton() {
  const headline = (
    <View style={styles.lines}>
      <SkeletonBlock width="92%" height={16} />
      <SkeletonBlock width="60%" height={16} />
      <SkeletonBlock width={76} height={24} radius={radii.pill} />
    </View>
  );

  return (
    <Skeleton style={styles.cards}>
      <Card isPadded={false}>
        <SkeletonBlock aspectRatio={HERO_ASPECT_RATIO} radius={0} />
        <View style={styles.row}>{headline}</View>
      </Card>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={32} height={32} radius={radii.pill} />
          {headline}
          <SkeletonBlock width={72} height={72} radius={radii.lg} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14 },
  lines: { flex: 1, gap: 10 },
});

import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function ContentCardsSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <Skeleton style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} isPadded={false}>
          <SkeletonBlock aspectRatio={16 / 9} radius={0} />
          <View style={styles.lines}>
            <SkeletonBlock width="40%" height={12} />
            <SkeletonBlock width="92%" height={16} />
            <SkeletonBlock width="64%" height={16} />
            <SkeletonBlock width={76} height={24} radius={radii.pill} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
  lines: { gap: spacing.md, padding: spacing.lg },
});

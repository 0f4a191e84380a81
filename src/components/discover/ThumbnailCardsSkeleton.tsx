import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

/** The loading state of cards that have a thumbnail beside their text. children precede them. */
export function ThumbnailCardsSkeleton({
  cardCount = 5,
  children,
}: PropsWithChildren<{ cardCount?: number }>) {
  return (
    <Skeleton style={styles.cards}>
      {children}
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.lines}>
            <SkeletonBlock width="90%" height={16} />
            <SkeletonBlock width="60%" height={16} />
            <SkeletonBlock width="40%" height={12} />
          </View>
          <SkeletonBlock width={80} height={80} radius={radii.lg} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});

import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { CARD_THUMBNAIL_SIZE } from './ContentCardBodies';

function CardSkeleton({ isMediaCard }: { isMediaCard: boolean }) {
  return (
    <Card isPadded={false}>
      {isMediaCard && <SkeletonBlock aspectRatio={16 / 9} radius={0} />}
      <View style={styles.row}>
        <View style={styles.lines}>
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock width="92%" height={16} />
          <SkeletonBlock width="64%" height={16} />
          <SkeletonBlock width={76} height={24} radius={radii.pill} />
        </View>
        {!isMediaCard && (
          <SkeletonBlock width={CARD_THUMBNAIL_SIZE} aspectRatio={1} radius={radii.lg} />
        )}
      </View>
      <View style={[styles.row, styles.counters]}>
        <SkeletonBlock width={48} />
        <SkeletonBlock width={48} />
      </View>
    </Card>
  );
}

/** Alternates the shapes of a media card and a news card. */
export function ContentCardsSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <Skeleton style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <CardSkeleton key={index} isMediaCard={index % 2 === 0} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: 10 },
  counters: { paddingTop: spacing.sm },
});

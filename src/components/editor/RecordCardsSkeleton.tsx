import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../ui/Skeleton';
import { RECORD_THUMBNAIL_SIZE } from './RecordThumbnail';

const LAYOUTS = {
  thumbnail: { cardCount: 6, size: RECORD_THUMBNAIL_SIZE, radius: radii.md, bodyHeight: 0 },
  artist: { cardCount: 6, size: RECORD_THUMBNAIL_SIZE, radius: radii.pill, bodyHeight: 0 },
  icon: { cardCount: 6, size: 36, radius: radii.md, bodyHeight: 0 },
  userText: { cardCount: 4, size: 44, radius: radii.pill, bodyHeight: 56 },
  hiddenItem: { cardCount: 5, size: RECORD_THUMBNAIL_SIZE, radius: radii.md, bodyHeight: 40 },
  report: { cardCount: 2, size: 44, radius: radii.pill, bodyHeight: 190 },
};

export type SkeletonLayout = keyof typeof LAYOUTS;

export function RecordCardsSkeleton({ layout }: { layout: SkeletonLayout }) {
  const { cardCount, size, radius, bodyHeight } = LAYOUTS[layout];

  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonRow imageSize={size} imageRadius={radius} />
          {bodyHeight > 0 && <SkeletonBlock height={bodyHeight} radius={radii.lg} />}
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { gap: spacing.md, padding: spacing.md },
});

import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { HEADLINE_THUMBNAIL_SIZE } from '../content/HeadlineRow';
import { ListGroup } from '../ui/ListGroup';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

function SectionSkeleton() {
  return (
    <ListGroup>
      <View style={styles.row}>
        <SkeletonBlock width={36} height={36} radius={radii.pill} />
        <SkeletonBlock width="35%" height={16} />
      </View>
      {Array.from({ length: 3 }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.lines}>
            <SkeletonBlock width="45%" height={12} />
            <SkeletonBlock width="95%" />
            <SkeletonBlock width="65%" />
          </View>
          <SkeletonBlock width={HEADLINE_THUMBNAIL_SIZE} aspectRatio={1} radius={radii.md} />
        </View>
      ))}
    </ListGroup>
  );
}

export function DigestSkeleton() {
  return (
    <Skeleton style={styles.sections}>
      <SkeletonBlock width="70%" />
      <SectionSkeleton />
      <SectionSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});

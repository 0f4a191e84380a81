import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { ROOT_AVATAR_SIZE } from './CommentRow';

export function CommentsSkeleton() {
  return (
    <Skeleton style={styles.rows}>
      {Array.from({ length: 3 }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={ROOT_AVATAR_SIZE} height={ROOT_AVATAR_SIZE} radius={radii.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="85%" />
            <SkeletonBlock width={36} height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});

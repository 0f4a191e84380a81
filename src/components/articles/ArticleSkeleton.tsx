import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

export function ArticleSkeleton() {
  return (
    <Skeleton style={styles.blocks}>
      <SkeletonBlock width="45%" height={12} />
      <SkeletonBlock height={30} />
      <SkeletonBlock width="70%" height={30} />
      <SkeletonBlock width="85%" />
      <SkeletonBlock height={280} radius={radii.lg} />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.lg },
});

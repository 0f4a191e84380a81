import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { COVER_HEIGHT } from './ArticleLayout';

export function ArticleSkeleton() {
  return (
    <Skeleton style={styles.blocks}>
      <SkeletonBlock width="45%" height={12} />
      <SkeletonBlock height={28} />
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock height={16} />
      <SkeletonBlock width="85%" height={16} />
      <View style={styles.byline}>
        <SkeletonBlock width={36} height={36} radius={radii.pill} />
        <SkeletonBlock width="30%" />
      </View>
      <View style={styles.cover}>
        <SkeletonBlock height={COVER_HEIGHT} radius={0} />
      </View>
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock width="60%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: spacing.sm },
  cover: { marginHorizontal: -spacing.xl, marginVertical: spacing.sm },
});

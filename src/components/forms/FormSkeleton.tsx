import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const INPUT_HEIGHTS = [52, 52, 136, 52, 52];

export function FormSkeleton() {
  return (
    <Skeleton style={styles.form}>
      {INPUT_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width={88} height={12} />
          <SkeletonBlock height={height} radius={radii.lg} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl },
  field: { gap: spacing.sm },
});

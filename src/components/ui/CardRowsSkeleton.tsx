import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from './Skeleton';

const ROW_COUNT = 7;

/** The loading state of a list of cards that have an avatar and two lines. */
export function CardRowsSkeleton() {
  const styles = useStyles();

  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.card}>
          <SkeletonBlock width={48} height={48} radius={radii.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="45%" />
            <SkeletonBlock width="80%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  lines: { flex: 1, gap: spacing.sm },
}));

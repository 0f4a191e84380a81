import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Skeleton, SkeletonRow } from './Skeleton';

const ROW_COUNT = 7;

/** The loading state of a list of cards that have an avatar and two lines. */
export function CardRowsSkeleton() {
  const styles = useStyles();

  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <SkeletonRow key={index} style={styles.card} />
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  card: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

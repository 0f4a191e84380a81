import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { ListGroup } from '../ui/ListGroup';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const GROUP_ROW_COUNTS = [1, 2, 3];

export function FeedControlsSkeleton() {
  return (
    <Skeleton style={styles.groups}>
      {GROUP_ROW_COUNTS.map(rowCount => (
        <Fragment key={rowCount}>
          <SkeletonBlock width={72} height={10} />
          <ListGroup>
            {Array.from({ length: rowCount }, (_, index) => (
              <View key={index} style={styles.row}>
                <SkeletonBlock width={36} height={36} radius={radii.md} />
                <SkeletonBlock width="50%" />
              </View>
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

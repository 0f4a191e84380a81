import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import type { LoadStatus } from '../../hooks/loadStatus';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { radii, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { RECIPIENT_AVATAR_SIZE } from './RecipientTile';

interface RecipientRowProps<Item> {
  query: PagedQuery<Item>;
  emptyTexts: Record<Exclude<LoadStatus, 'loading'>, string>;
  renderTile: (item: Item) => ReactElement;
}

/** A horizontal list of RecipientTile in the share sheet, with its loading states. */
export function RecipientRow<Item extends { id: string }>({
  query: { items, status, loadNextPage, refresh },
  emptyTexts,
  renderTile,
}: RecipientRowProps<Item>) {
  if (status === 'loading') {
    return (
      <Skeleton style={[styles.status, styles.skeleton]}>
        {Array.from({ length: 3 }, (_, index) => (
          <SkeletonBlock
            key={index}
            width={RECIPIENT_AVATAR_SIZE}
            height={RECIPIENT_AVATAR_SIZE}
            radius={radii.pill}
          />
        ))}
      </Skeleton>
    );
  }
  if (items.length === 0) {
    return (
      <View style={styles.status}>
        <Text variant="caption" color="textMuted" style={styles.statusText}>
          {emptyTexts[status]}
        </Text>
        {status === 'failed' && (
          <Button variant="outline" size="small" label="Retry" onPress={refresh} />
        )}
      </View>
    );
  }
  return (
    <FlatList
      horizontal
      data={items}
      renderItem={({ item }) => renderTile(item)}
      onEndReached={loadNextPage}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tiles}
    />
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  // Leaves room for the names, so that the sheet keeps its height.
  skeleton: { paddingBottom: spacing.xl },
  statusText: { flex: 1 },
  tiles: { paddingHorizontal: spacing.xs },
});

import { StyleSheet, View } from 'react-native';
import { useRestoreItem } from '../../../hooks/editor/useItemCorrections';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { HiddenItemOutput } from '../../../services/api/generated';
import { openInAppBrowser } from '../../../services/links';
import { spacing } from '../../../theme';
import { formatAge } from '../../../utils/dates';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ItemSummary } from './ItemSummary';

export function HiddenItemCard({ item }: { item: HiddenItemOutput }) {
  const guardWrite = useWriteGuard();
  const restoration = useRestoreItem();

  return (
    <Card role="article" isPadded={false}>
      <ItemSummary item={item} details={[item.sourceName, formatAge(item.publishedAt)]} />
      <View style={styles.actions}>
        <Button
          label="Open link"
          variant="outline"
          size="small"
          onPress={() => openInAppBrowser(item.url)}
          style={styles.action}
        />
        <Button
          label="Restore"
          size="small"
          isLoading={restoration.isPending && restoration.variables === item.id}
          {...guardWrite(() => restoration.mutate(item.id))}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  action: { flex: 1 },
});

import { useQuery } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { StyleSheet, View } from 'react-native';
import type { ContentItemOutput } from '../../services/api/generated';
import { getStoryCoverageOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { spacing } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { QueryView } from '../ui/QueryView';
import { RowsSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { StoryCoverageRow } from './StoryCoverageRow';

function OfficialSourceNote({ hasOfficialSource }: { hasOfficialSource: boolean }) {
  const color = hasOfficialSource ? 'success' : 'textMuted';

  return (
    <View style={styles.note}>
      <Icon icon={hasOfficialSource ? BadgeCheck : CircleDashed} size={16} color={color} />
      <Text variant="label" color={color} style={styles.noteText}>
        {hasOfficialSource ? 'Includes an official source' : 'No official source yet'}
      </Text>
    </View>
  );
}

function CoverageCard({ itemId }: { itemId: string }) {
  const query = useQuery(getStoryCoverageOptions({ path: { id: itemId } }));

  return (
    <QueryView
      query={query}
      failureTitle="Couldn’t load the other sources"
      statusStyle={null}
      skeleton={
        <Card>
          <RowsSkeleton rowCount={3} />
        </Card>
      }
    >
      {({ items, hasOfficialSource }) => (
        <Card style={styles.card}>
          <View style={styles.header}>
            <Text role="heading" variant="heading">
              {`Covered by ${formatQuantity(items.length, 'source')}`}
            </Text>
            <OfficialSourceNote hasOfficialSource={hasOfficialSource} />
          </View>
          {items.map((item, index) => (
            <StoryCoverageRow
              key={item.id}
              item={item}
              isCurrent={item.id === itemId}
              isFirst={index === 0}
              isLast={index === items.length - 1}
            />
          ))}
        </Card>
      )}
    </QueryView>
  );
}

/** The sources that report the item's story, as a timeline. Renders nothing without a story. */
export function StoryCoverage({ item }: { item: ContentItemOutput }) {
  return item.additionalSourceCount > 0 ? <CoverageCard itemId={item.id} /> : null;
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  header: { gap: spacing.xs, marginBottom: spacing.lg },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noteText: { flexShrink: 1 },
});

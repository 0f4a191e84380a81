import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Text } from '../../ui/Text';
import { RecordThumbnail } from '../RecordThumbnail';

interface ItemSummaryProps {
  item: { title: string; thumbUrl: string | null };
  details: string[];
}

/** A compact row that identifies an item to an editor. */
export function ItemSummary({ item, details }: ItemSummaryProps) {
  return (
    <View style={styles.row}>
      <RecordThumbnail url={item.thumbUrl} />
      <View style={styles.text}>
        <Text variant="subheading" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {details.join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
});

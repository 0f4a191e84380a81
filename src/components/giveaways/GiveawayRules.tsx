import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';

export function GiveawayRules({ rules }: { rules: string }) {
  return (
    <ListGroup title="Official rules">
      <View style={styles.paragraphs}>
        {rules.split(/\n\s*/).map((paragraph, index) => (
          <Text key={index} selectable variant="caption" color="textMuted">
            {paragraph}
          </Text>
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md, padding: spacing.lg },
});

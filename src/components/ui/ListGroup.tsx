import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { Card } from './Card';
import { Text } from './Text';

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles();

  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
          {title}
        </Text>
      )}
      <Card isPadded={false}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.dividedRow}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, action, style }: SectionTitleProps) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="plain" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { brandColors, radii, spacing } from '../../theme';
import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: CountBadgeProps) {
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="smallStrong" allowFontScaling={false} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: brandColors.badge,
  },
  count: { color: brandColors.onBadge },
});

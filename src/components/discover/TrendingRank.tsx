import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { brandColors, radii } from '../../theme';
import { Text } from '../ui/Text';

/** A chart position. The first three are medals. */
export function TrendingRank({ rank, style }: { rank: number; style?: StyleProp<ViewStyle> }) {
  const medalColor = brandColors.medals.at(rank - 1);

  return (
    <View
      accessible
      role="img"
      aria-label={`Number ${rank}`}
      style={[styles.circle, { backgroundColor: medalColor }, style]}
    >
      <Text
        variant={medalColor ? 'headline' : 'title'}
        color="link"
        allowFontScaling={false}
        style={medalColor && styles.medalNumber}
      >
        {rank}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  medalNumber: { color: brandColors.espresso },
});

import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { brandColors, radii } from '../../theme';
import { Text } from '../ui/Text';

interface TrendingRankProps {
  rank: number;
  /** Positions the rank in the top corner of its parent. */
  isOverImage?: boolean;
}

/** A chart position. The first three have the colours of medals. */
export function TrendingRank({ rank, isOverImage }: TrendingRankProps) {
  const styles = useStyles();
  const medalColor = brandColors.medals.at(rank - 1);

  return (
    <View
      accessible
      role="img"
      aria-label={`Number ${rank}`}
      style={[
        styles.circle,
        isOverImage && styles.overImage,
        medalColor && { backgroundColor: medalColor },
      ]}
    >
      <Text
        variant={medalColor || isOverImage ? 'headline' : 'title'}
        color="link"
        allowFontScaling={false}
        style={medalColor && styles.medalNumber}
      >
        {rank}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  overImage: { position: 'absolute', top: 14, left: 14, width: 40, height: 40 },
  medalNumber: { color: brandColors.espresso },
}));

import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { COMPACT_FONT_SCALE, mediaColors, radii, spacing } from '../../theme';
import { StageArt } from '../music/StageArt';
import { Text } from '../ui/Text';

interface ChartBannerProps {
  description: string;
  /** Undefined while the chart has no rows. */
  topEntry?: { title: string; artistId: string };
}

/** The header of a chart, in the colours of its first artist. */
export function ChartBanner({ description, topEntry }: ChartBannerProps) {
  const styles = useStyles();
  const textProps = { maxFontSizeMultiplier: COMPACT_FONT_SCALE, style: styles.text };

  return (
    <View style={styles.banner}>
      <View style={styles.art}>
        <StageArt artistId={topEntry?.artistId ?? ''} />
      </View>
      <LinearGradient
        colors={[mediaColors.clearScrim, mediaColors.strongScrim]}
        locations={[0.25, 0.8]}
        style={styles.caption}
      >
        {topEntry && (
          <>
            <Text variant="overline" {...textProps}>
              No. 1 right now
            </Text>
            <Text variant="title" numberOfLines={1} {...textProps}>
              {topEntry.title}
            </Text>
          </>
        )}
        <Text variant="caption" {...textProps}>
          {description}
        </Text>
      </LinearGradient>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    overflow: 'hidden',
    marginBottom: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // The negative top moves the white stage above the text.
  art: { position: 'absolute', top: -84, right: 0, bottom: 0, left: 0 },
  caption: { minHeight: 168, justifyContent: 'flex-end', padding: spacing.lg, paddingTop: 88 },
  text: { color: mediaColors.text },
}));

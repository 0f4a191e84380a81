import { type PropsWithChildren, useEffect } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';

/** Pulses its SkeletonBlock children, and announces them as one loading indicator. */
export function Skeleton({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  aspectRatio,
  height = aspectRatio ? undefined : 14,
  radius = radii.sm,
}: SkeletonBlockProps) {
  const backgroundColor = useTheme().colors.border;
  return <View style={{ width, height, aspectRatio, borderRadius: radius, backgroundColor }} />;
}

interface SkeletonRowProps {
  imageSize?: number;
  imageRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** The blocks of a picture beside two lines. */
export function SkeletonRow({ imageSize = 48, imageRadius = radii.pill, style }: SkeletonRowProps) {
  return (
    <View style={[styles.row, style]}>
      <SkeletonBlock width={imageSize} height={imageSize} radius={imageRadius} />
      <View style={styles.lines}>
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="80%" height={12} />
      </View>
    </View>
  );
}

/** The loading state of a plain list of rows. */
export function RowsSkeleton({ rowCount = 7 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} style={styles.listRow} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  listRow: { paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

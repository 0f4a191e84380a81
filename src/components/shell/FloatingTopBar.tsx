import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { mediaColors, spacing } from '../../theme';
import { ShareLinkButton, type ShareLinkButtonProps } from '../engagement/ShareLinkButton';
import { BackButton } from '../ui/BackButton';
import type { IconButtonProps } from '../ui/IconButton';

export const TOP_BAR_HEIGHT = 52;

interface FloatingTopBarProps extends PropsWithChildren {
  /** False while the buttons float over the screen's picture, which hides children. */
  isOpaque: boolean;
  share: ShareLinkButtonProps;
  renderMenuButton?: (variant: IconButtonProps['variant']) => ReactNode;
}

export function FloatingTopBar({
  isOpaque,
  share,
  renderMenuButton,
  children,
}: FloatingTopBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: 150 }),
  }));
  const variant = isOpaque ? 'plain' : 'overlay';

  return (
    <View style={[styles.bar, { height: insets.top + TOP_BAR_HEIGHT, paddingTop: insets.top }]}>
      {isFocused && !isOpaque && <StatusBar style="light" />}
      {/* Keeps the light status bar readable over a pale picture, and during a pull-to-refresh. */}
      <LinearGradient
        colors={[mediaColors.strongScrim, mediaColors.clearScrim]}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <BackButton variant={variant} />
      <Animated.View aria-hidden={!isOpaque} style={[styles.title, fadeStyle]}>
        {children}
      </Animated.View>
      <ShareLinkButton {...share} variant={variant} />
      {renderMenuButton?.(variant)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  background: { backgroundColor: colors.background },
  title: { flex: 1 },
}));

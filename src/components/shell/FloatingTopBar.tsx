import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Share2 from 'lucide-react-native/icons/share-2';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../context/AdaptersContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { buildAppLink } from '../../services/links';
import { showErrorToast } from '../../services/toasts';
import { spacing } from '../../theme';
import { BackButton } from '../ui/BackButton';
import { IconButton, type IconButtonProps } from '../ui/IconButton';

export const TOP_BAR_HEIGHT = 52;

interface FloatingTopBarProps extends PropsWithChildren {
  /** False while the buttons float over the screen's picture, which hides children. */
  isOpaque: boolean;
  share: { label: string; title: string; path: string };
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
  const { sharing } = useAdapters();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: 150 }),
  }));
  const variant = isOpaque ? 'plain' : 'overlay';

  function shareLink() {
    sharing
      .shareLink({ title: share.title, url: buildAppLink(share.path) })
      .catch(() => showErrorToast('Couldn’t share that link'));
  }

  return (
    <View style={[styles.bar, { height: insets.top + TOP_BAR_HEIGHT, paddingTop: insets.top }]}>
      {isFocused && !isOpaque && <StatusBar style="light" />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <BackButton variant={variant} />
      <Animated.View aria-hidden={!isOpaque} style={[styles.title, fadeStyle]}>
        {children}
      </Animated.View>
      <IconButton
        variant={variant}
        icon={Share2}
        iconSize={20}
        label={share.label}
        onPress={shareLink}
      />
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

import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const BACKDROP_ENTRANCE = FadeIn.duration(150);
const PREVIEW_ENTRANCE = ZoomIn.duration(180);
const MENU_ENTRANCE = ZoomIn.duration(180).delay(50);

export interface PreviewMenuAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface PreviewMenuProps extends PropsWithChildren {
  label: string;
  /** false entries are skipped, which allows `isOwn && {…}`. */
  actions: (PreviewMenuAction | false)[];
  alignItems: 'flex-start' | 'flex-end';
  /** The menu opens around this distance from the top of the window; the middle by default. */
  anchorY?: number;
  onClose: () => void;
}

/**
 * Covers its parent, and shows children above a list of actions. It is not a Modal, because iOS
 * cannot present an action's confirmation dialog while another Modal closes.
 */
export function PreviewMenu({
  label,
  actions,
  alignItems,
  anchorY,
  onClose,
  children,
}: PreviewMenuProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { height } = useWindowDimensions();
  const anchorRatio = anchorY === undefined ? 0.5 : Math.min(anchorY / height, 1);

  useEffect(() => {
    // A link in children can open another screen, whose back button this must not take.
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onClose]);

  function renderAction(action: PreviewMenuAction, index: number) {
    const color = action.isDestructive ? 'danger' : 'text';
    return (
      <Pressable
        key={action.label}
        disabled={action.disabled}
        onPress={() => {
          onClose();
          action.onPress();
        }}
        style={[styles.action, index > 0 && styles.dividedAction]}
      >
        <Text color={color} numberOfLines={1} style={styles.actionLabel}>
          {action.label}
        </Text>
        <Icon icon={action.icon} size={19} color={color} />
      </Pressable>
    );
  }

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { alignItems, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Animated.View entering={BACKDROP_ENTRANCE} style={StyleSheet.absoluteFill}>
        <Pressable aria-label="Close" onPress={onClose} style={styles.backdrop} />
      </Animated.View>
      <View style={{ flexGrow: anchorRatio }} />
      <Animated.View entering={PREVIEW_ENTRANCE} style={styles.preview}>
        <ScrollView bounces={false}>{children}</ScrollView>
      </Animated.View>
      <Animated.View entering={MENU_ENTRANCE} style={styles.menu}>
        {actions.filter(action => action !== false).map(renderAction)}
      </Animated.View>
      <View style={{ flexGrow: 1 - anchorRatio }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // Above the screen's header.
  overlay: { zIndex: 2, gap: 10, paddingHorizontal: spacing.lg },
  backdrop: { flex: 1, opacity: 0.94, backgroundColor: colors.background },
  preview: { flexShrink: 1, maxWidth: '85%' },
  menu: {
    minWidth: 232,
    maxWidth: '100%',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.raised,
  },
  action: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  dividedAction: { borderTopWidth: 1, borderTopColor: colors.border },
  actionLabel: { flexGrow: 1, flexShrink: 1 },
}));

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles } from '../../context/ThemeContext';
import { useHidingBarStyle } from '../../hooks/useHidingBars';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { radii, spacing } from '../../theme';
import type { TabRoutes } from '../../types/navigation';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const BAR_HEIGHT = 56;
const CREATE_BUTTON_OVERHANG = 16;
/** The height that the bar and its create button cover, above the bottom inset. */
export const TAB_BAR_CLEARANCE = BAR_HEIGHT + CREATE_BUTTON_OVERHANG;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const guardWrite = useWriteGuard();
  const hidingStyle = useHidingBarStyle(TAB_BAR_CLEARANCE + insets.bottom);

  function selectTab(name: keyof TabRoutes) {
    const target = state.routes.find(route => route.name === name)?.key;
    // The focused tab's list scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  function renderTab(name: keyof TabRoutes, icon: LucideIcon) {
    const isSelected = state.routeNames[state.index] === name;
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Pressable
        aria-label={name}
        accessibilityState={{ selected: isSelected }}
        onPress={() => selectTab(name)}
        style={styles.tab}
      >
        <Icon icon={icon} size={23} color={color} strokeWidth={isSelected ? 2.5 : 2} />
        <Text variant={isSelected ? 'smallStrong' : 'small'} color={color} allowFontScaling={false}>
          {name}
        </Text>
      </Pressable>
    );
  }

  return (
    <Animated.View
      role="navigation"
      pointerEvents="box-none"
      style={[styles.container, { paddingBottom: insets.bottom }, hidingStyle]}
    >
      <View style={styles.surface} />
      {renderTab('Home', House)}
      {renderTab('Discover', Compass)}
      <View style={styles.createRing}>
        <Pressable
          aria-label="Create post"
          {...guardWrite(() => navigation.navigate('Composer'))}
          style={styles.createButton}
        >
          <Icon icon={Plus} size={28} color="onPrimary" />
        </Pressable>
      </View>
      {renderTab('Artists', MicVocal)}
      {renderTab('Community', UsersRound)}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
  },
  surface: {
    position: 'absolute',
    top: CREATE_BUTTON_OVERHANG,
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginTop: CREATE_BUTTON_OVERHANG,
  },
  createRing: {
    alignSelf: 'flex-start',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  createButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

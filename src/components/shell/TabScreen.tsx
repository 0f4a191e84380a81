import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { useBarScrollHandler, useHidingBarStyle } from '../../hooks/useHidingBars';
import { spacing } from '../../theme';
import { OfflineBanner } from '../ui/OfflineBanner';
import { TAB_BAR_CLEARANCE } from './MainTabBar';
import { TabHeader } from './TabHeader';

/** Spread these on the tab's list, so that it scrolls under the bars and hides them. */
export interface TabScrollProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  contentContainerStyle: { paddingTop: number; paddingBottom: number };
  progressViewOffset: number;
}

interface TabScreenProps {
  /** The wordmark by default. */
  title?: string;
  /** Filters under the header, which hide with it. */
  toolbar?: ReactNode;
  children: (scrollProps: TabScrollProps) => ReactNode;
}

export function TabScreen({ title, toolbar, children }: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An estimate, until the first layout.
  const [headerHeight, setHeaderHeight] = useState(toolbar ? 96 : 52);
  const hidingStyle = useHidingBarStyle(-headerHeight);
  const onScroll = useBarScrollHandler(headerHeight);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.viewport}>
        <Animated.View
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height || headerHeight)}
          style={[styles.header, hidingStyle]}
        >
          <TabHeader title={title} />
          <OfflineBanner />
          {toolbar}
        </Animated.View>
        {children({
          onScroll,
          scrollEventThrottle: 16,
          progressViewOffset: headerHeight,
          contentContainerStyle: {
            paddingTop: headerHeight + spacing.xs,
            paddingBottom: insets.bottom + TAB_BAR_CLEARANCE + spacing.lg,
          },
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  viewport: { flex: 1, overflow: 'hidden' },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingBottom: spacing.xs,
    backgroundColor: colors.background,
  },
}));

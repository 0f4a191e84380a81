import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ArtistListTab, ArtistTabRow } from '../../hooks/artists/useArtistTabRows';
import type { ArtistDetail } from '../../services/api/generated';
import { spacing } from '../../theme';
import type { ArtistTab } from '../../types/navigation/artistRoutes';
import { TOP_BAR_HEIGHT } from '../shell/FloatingTopBar';
import { OfflineBanner } from '../ui/OfflineBanner';
import { ArtistHero, BANNER_HEIGHT } from './ArtistHero';
import { ArtistTabList } from './ArtistTabList';
import { ArtistTabs } from './ArtistTabs';
import { ArtistTopBar } from './ArtistTopBar';

interface CollapsingArtistPageProps {
  artist: ArtistDetail;
  tab: ArtistListTab;
  onChangeTab: (tab: ArtistTab) => void;
}

/** The hero scrolls away with the list, and the tabs then stay pinned under the top bar. */
export function CollapsingArtistPage({ artist, tab, onChangeTab }: CollapsingArtistPageProps) {
  const styles = useStyles();
  const list = useRef<FlashListRef<ArtistTabRow>>(null);
  const barBottom = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const windowHeight = useWindowDimensions().height;
  const [heroHeight, setHeroHeight] = useState(windowHeight);
  const [tabsHeight, setTabsHeight] = useState(0);
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);
  const pinningOffset = Math.floor(heroHeight - barBottom);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = Math.round(nativeEvent.contentOffset.y);
    setIsBarOpaque(offset >= BANNER_HEIGHT - TOP_BAR_HEIGHT);
    setAreTabsPinned(offset >= pinningOffset);
  }

  function changePinnedTab(nextTab: ArtistTab) {
    list.current?.scrollToOffset({ offset: pinningOffset, animated: false });
    onChangeTab(nextTab);
  }

  return (
    <>
      <View style={styles.overlay}>
        <ArtistTopBar artist={artist} isOpaque={isBarOpaque} />
        {areTabsPinned && (
          <View style={styles.pinnedTabs}>
            <ArtistTabs value={tab} onChange={changePinnedTab} />
          </View>
        )}
        <OfflineBanner />
      </View>
      <ArtistTabList
        artist={artist}
        tab={tab}
        listRef={list}
        onScroll={trackScroll}
        scrollEventThrottle={16}
        progressViewOffset={barBottom}
        // The minimum height keeps the tabs pinned when a short tab replaces a long one.
        contentContainerStyle={{ paddingTop: 0, minHeight: windowHeight + pinningOffset }}
        header={
          <>
            <View
              onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height || heroHeight)}
              style={styles.hero}
            >
              <ArtistHero artist={artist} />
            </View>
            <View
              onLayout={({ nativeEvent }) => setTabsHeight(nativeEvent.layout.height || tabsHeight)}
              style={{ minHeight: tabsHeight }}
            >
              {!areTabsPinned && <ArtistTabs value={tab} onChange={onChangeTab} />}
            </View>
          </>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  pinnedTabs: { paddingHorizontal: spacing.lg, backgroundColor: colors.background },
  hero: { paddingBottom: spacing.md },
}));

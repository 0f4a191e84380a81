import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ArtistTabRow } from '../../hooks/artists/useArtistTabRows';
import type { ArtistDetail } from '../../services/api/generated';
import { spacing } from '../../theme';
import type { ArtistTab } from '../../types/navigation/artistRoutes';
import { OpenChat } from '../messages/OpenChat';
import { TOP_BAR_HEIGHT } from '../shell/FloatingTopBar';
import { ArtistHero, BANNER_HEIGHT } from './ArtistHero';
import { ArtistTabList } from './ArtistTabList';
import { ArtistTabs } from './ArtistTabs';
import { ArtistTopBar } from './ArtistTopBar';

interface CollapsingArtistPageProps {
  artist: ArtistDetail;
  tab: ArtistTab;
  onChangeTab: (tab: ArtistTab) => void;
}

/**
 * The hero scrolls away with the list, and the tabs then stay pinned under the top bar. Open Chat
 * covers the list instead of replacing it, so that the tabs stay pinned when the chat closes.
 */
export function CollapsingArtistPage({ artist, tab, onChangeTab }: CollapsingArtistPageProps) {
  const styles = useStyles();
  const list = useRef<FlashListRef<ArtistTabRow>>(null);
  const barBottom = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const windowHeight = useWindowDimensions().height;
  const [heroHeight, setHeroHeight] = useState(windowHeight);
  const [tabsHeight, setTabsHeight] = useState(0);
  const [isPastBanner, setIsPastBanner] = useState(false);
  const [isPastHero, setIsPastHero] = useState(false);
  const pinningOffset = Math.floor(heroHeight - barBottom);
  const isChatOpen = tab === 'chat';
  const areTabsPinned = isPastHero || isChatOpen;

  function trackOffset(offset: number) {
    setIsPastBanner(offset >= BANNER_HEIGHT - TOP_BAR_HEIGHT);
    setIsPastHero(offset >= pinningOffset);
  }

  function changePinnedTab(nextTab: ArtistTab) {
    list.current?.scrollToOffset({ offset: pinningOffset, animated: false });
    // The scroll event arrives a frame later.
    trackOffset(pinningOffset);
    onChangeTab(nextTab);
  }

  function measureTabs({ nativeEvent }: LayoutChangeEvent) {
    setTabsHeight(nativeEvent.layout.height || tabsHeight);
  }

  return (
    <View style={styles.page}>
      <View style={[styles.overlay, isChatOpen && styles.chatOverlay]}>
        <ArtistTopBar artist={artist} isOpaque={isPastBanner || isChatOpen} />
        {areTabsPinned && (
          <ArtistTabs value={tab} onChange={changePinnedTab} onLayout={measureTabs} />
        )}
        {isChatOpen && <OpenChat artistId={artist.id} />}
      </View>
      <View aria-hidden={isChatOpen} style={styles.page}>
        <ArtistTabList
          artist={artist}
          tab={isChatOpen ? 'feed' : tab}
          listRef={list}
          onScroll={({ nativeEvent }) => trackOffset(Math.round(nativeEvent.contentOffset.y))}
          scrollEventThrottle={16}
          progressViewOffset={barBottom}
          // The minimum height keeps the tabs pinned when a short tab replaces a long one.
          contentContainerStyle={{ paddingTop: 0, minHeight: windowHeight + pinningOffset }}
          header={
            <>
              <View
                onLayout={({ nativeEvent }) =>
                  setHeroHeight(nativeEvent.layout.height || heroHeight)
                }
                style={styles.hero}
              >
                <ArtistHero artist={artist} />
              </View>
              <View style={[styles.inlineTabs, areTabsPinned && { height: tabsHeight }]}>
                {!areTabsPinned && (
                  <ArtistTabs value={tab} onChange={onChangeTab} onLayout={measureTabs} />
                )}
              </View>
            </>
          }
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  chatOverlay: { bottom: 0, backgroundColor: colors.background },
  // Cancels the list's side padding.
  inlineTabs: { marginHorizontal: -spacing.lg },
  hero: { paddingBottom: spacing.md },
}));

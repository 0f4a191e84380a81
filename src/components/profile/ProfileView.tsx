import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { type ProfileTab, useProfileGrid } from '../../hooks/profile/useProfile';
import type { ProfileOutput } from '../../services/api/generated';
import { spacing } from '../../theme';
import type { Option } from '../../types/options';
import { TargetGridTile } from '../engagement/TargetGridTile';
import { TOP_BAR_HEIGHT } from '../shell/FloatingTopBar';
import { OfflineBanner } from '../ui/OfflineBanner';
import { PagedList } from '../ui/PagedList';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { EmptyProfileGrid } from './EmptyProfileGrid';
import { BANNER_HEIGHT, ProfileBanner } from './ProfileBanner';
import { ProfileCounts } from './ProfileCounts';
import { ProfileGridSkeleton } from './ProfileSkeletons';
import { ProfileSummary } from './ProfileSummary';
import { ProfileTopBar } from './ProfileTopBar';
import { getGridTileStyle, GRID_COLUMN_COUNT, GRID_TILE_PADDING } from './gridLayout';

const TAB_OPTIONS: Option<ProfileTab>[] = [
  { value: 'posts', label: 'Posts' },
  { value: 'liked', label: 'Liked' },
];

const GRID_PADDING = spacing.lg - GRID_TILE_PADDING;

export function ProfileView({ profile }: { profile: ProfileOutput }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [tab, setTab] = useState<ProfileTab>('posts');
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  const { grid, restriction } = useProfileGrid(profile, tab);

  return (
    <View style={styles.screen}>
      <ProfileTopBar profile={profile} isOpaque={isBarOpaque} />
      <PagedList
        query={grid}
        numColumns={GRID_COLUMN_COUNT}
        rowGap={0}
        renderItem={({ item, index }) => (
          <TargetGridTile target={item} style={getGridTileStyle(index, grid.items.length)} />
        )}
        header={
          <View style={styles.header}>
            <ProfileBanner profile={profile} />
            <View style={styles.details}>
              <ProfileSummary profile={profile} />
              <ProfileCounts profile={profile} onPressPosts={() => setTab('posts')} />
              <SegmentedTabs options={TAB_OPTIONS} value={tab} onChange={setTab} />
            </View>
            <OfflineBanner />
          </View>
        }
        skeleton={<ProfileGridSkeleton />}
        emptyState={<EmptyProfileGrid profile={profile} tab={tab} restriction={restriction} />}
        onScroll={({ nativeEvent }) =>
          setIsBarOpaque(nativeEvent.contentOffset.y >= BANNER_HEIGHT - TOP_BAR_HEIGHT)
        }
        progressViewOffset={insets.top}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingTop: 0, paddingHorizontal: GRID_PADDING },
  header: { marginHorizontal: -GRID_PADDING, marginBottom: spacing.xs },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));

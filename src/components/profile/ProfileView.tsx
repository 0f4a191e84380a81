import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { type ProfileTab, useProfileGrid } from '../../hooks/profile/useProfile';
import type { ProfileOutput } from '../../services/api/generated';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import type { Option } from '../../types/options';
import { TargetGridTile } from '../engagement/TargetGridTile';
import { OfflineBanner } from '../ui/OfflineBanner';
import { PagedList } from '../ui/PagedList';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { EmptyProfileGrid } from './EmptyProfileGrid';
import { BANNER_HEIGHT, ProfileBanner } from './ProfileBanner';
import { ProfileCounts } from './ProfileCounts';
import { GRID_TILE_PADDING, ProfileGridSkeleton } from './ProfileSkeletons';
import { ProfileSummary } from './ProfileSummary';
import { ProfileTopBar } from './ProfileTopBar';

const TAB_OPTIONS: Option<ProfileTab>[] = [
  { value: 'posts', label: 'Posts' },
  { value: 'liked', label: 'Liked' },
];

const GRID_PADDING = spacing.lg - GRID_TILE_PADDING;
const SOLID_BAR_SCROLL_OFFSET = BANNER_HEIGHT - TOUCH_TARGET_SIZE;

export function ProfileView({ profile }: { profile: ProfileOutput }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [tab, setTab] = useState<ProfileTab>('posts');
  const [isOverBanner, setIsOverBanner] = useState(true);
  const { grid, restriction } = useProfileGrid(profile, tab);

  return (
    <View style={styles.screen}>
      <ProfileTopBar profile={profile} isOverBanner={isOverBanner} />
      <PagedList
        query={grid}
        numColumns={3}
        rowGap={0}
        renderItem={({ item }) => <TargetGridTile target={item} style={styles.tile} />}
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
          setIsOverBanner(nativeEvent.contentOffset.y < SOLID_BAR_SCROLL_OFFSET)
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
  tile: { padding: GRID_TILE_PADDING },
  header: { marginHorizontal: -GRID_PADDING, marginBottom: spacing.xs },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FeaturedList } from '../../components/discover/FeaturedList';
import { TrendingList } from '../../components/discover/TrendingList';
import { TabScreen } from '../../components/shell/TabScreen';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { spacing } from '../../theme';
import type { Option } from '../../types/options';

type Segment = 'featured' | 'trending';

const SEGMENTS: Option<Segment>[] = [
  { value: 'featured', label: 'Featured' },
  { value: 'trending', label: 'Trending' },
];

export function DiscoverScreen() {
  const [segment, setSegment] = useState<Segment>('featured');

  return (
    <TabScreen
      title="Discover"
      toolbar={
        <SegmentedTabs
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
          style={styles.tabs}
        />
      }
    >
      {scrollProps =>
        segment === 'featured' ? (
          <FeaturedList {...scrollProps} onShowTrending={() => setSegment('trending')} />
        ) : (
          <TrendingList {...scrollProps} onShowFeatured={() => setSegment('featured')} />
        )
      }
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});

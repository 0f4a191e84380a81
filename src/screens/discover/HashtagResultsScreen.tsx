import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { HashtagItemList } from '../../components/discover/HashtagItemList';
import { HashtagPostList } from '../../components/discover/HashtagPostList';
import { Screen } from '../../components/ui/Screen';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import type { Option } from '../../types/options';

type Segment = 'items' | 'posts';

const SEGMENTS: Option<Segment>[] = [
  { value: 'items', label: 'Top' },
  { value: 'posts', label: 'Fan posts' },
];

export function HashtagResultsScreen({ route }: ScreenProps<'HashtagResults'>) {
  const { hashtag } = route.params;
  const [segment, setSegment] = useState<Segment>('items');

  return (
    <Screen title={`#${hashtag}`}>
      <SegmentedTabs options={SEGMENTS} value={segment} onChange={setSegment} style={styles.tabs} />
      {segment === 'items' ? (
        <HashtagItemList hashtag={hashtag} />
      ) : (
        <HashtagPostList hashtag={hashtag} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});

import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef } from 'react';
import { ContentItemList } from '../../components/content/ContentItemList';
import { EmptyFeed } from '../../components/home/EmptyFeed';
import { HomeHighlights } from '../../components/home/HomeHighlights';
import { TabScreen } from '../../components/shell/TabScreen';
import { Chip } from '../../components/ui/Chip';
import { ChipTabs } from '../../components/ui/ChipTabs';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useFeedFilter } from '../../hooks/account/useFeedFilter';
import { useHomeItems } from '../../hooks/home/useHomeItems';
import type { ContentItemOutput } from '../../services/api/generated';
import type { FeedFilter } from '../../types/feed';
import type { Option } from '../../types/options';

/** The scroll offset beyond which the first card is out of view. */
const SCROLLED_OFFSET = 400;

const FILTER_OPTIONS: Option<FeedFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'news', label: 'News' },
  { value: 'photo', label: 'Photos' },
  { value: 'gif', label: 'GIFs' },
  { value: 'video', label: 'Videos' },
  { value: 'music', label: 'Music' },
  { value: 'popular', label: 'Popular' },
];

export function HomeScreen() {
  const navigation = useNavigation();
  const [filter, setFilter] = useFeedFilter();
  const listRef = useRef<FlashListRef<ContentItemOutput>>(null);
  const feed = useHomeItems(
    filter,
    () => (listRef.current?.getAbsoluteLastScrollOffset() ?? 0) > SCROLLED_OFFSET,
  );
  const followAction = {
    label: 'Follow more artists',
    onPress: () => navigation.navigate('FollowedArtists'),
  };

  return (
    <TabScreen
      toolbar={
        <ChipTabs options={FILTER_OPTIONS} value={filter} onChange={setFilter}>
          <Chip
            icon={SlidersHorizontal}
            label="Feed controls"
            onPress={() => navigation.navigate('FeedControls')}
          />
        </ChipTabs>
      }
    >
      {scrollProps => (
        <ContentItemList
          // Each filter starts at the top.
          key={filter}
          {...scrollProps}
          listRef={listRef}
          query={feed}
          header={filter === 'all' && <HomeHighlights />}
          failureTitle="Couldn’t load your feed"
          emptyState={<EmptyFeed filter={filter} action={followAction} />}
          endMarker={
            <StatusMessage
              icon={CheckCheck}
              title="You’re all caught up"
              message="That’s everything from your artists for now."
              action={{ ...followAction, variant: 'outline' }}
            />
          }
        />
      )}
    </TabScreen>
  );
}

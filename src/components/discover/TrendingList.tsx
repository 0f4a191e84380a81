import type { ListRenderItemInfo } from '@shopify/flash-list';
import Flame from 'lucide-react-native/icons/flame';
import { useTrendingItems } from '../../hooks/discover/useTrendingItems';
import type { ContentItemOutput } from '../../services/api/generated';
import { spacing } from '../../theme';
import type { TabScrollProps } from '../shell/TabScreen';
import { PagedList } from '../ui/PagedList';
import { StatusMessage } from '../ui/StatusMessage';
import { Text } from '../ui/Text';
import { TrendingCard } from './TrendingCard';
import { TrendingSkeleton } from './TrendingSkeleton';

interface TrendingListProps extends TabScrollProps {
  onShowFeatured: () => void;
}

function renderCard({ item, index }: ListRenderItemInfo<ContentItemOutput>) {
  return <TrendingCard item={item} rank={index + 1} />;
}

export function TrendingList({ onShowFeatured, ...scrollProps }: TrendingListProps) {
  const trending = useTrendingItems();

  return (
    <PagedList
      {...scrollProps}
      query={trending}
      renderItem={renderCard}
      getItemType={(_, index) => (index === 0 ? 'hero' : 'row')}
      rowGap={spacing.md}
      skeleton={<TrendingSkeleton />}
      failureTitle="Couldn’t load Trending"
      emptyState={
        <StatusMessage
          icon={Flame}
          title="Nothing is trending yet"
          message="The chart fills up as news arrives and fans like and discuss it."
          action={{ label: 'Read Featured', onPress: onShowFeatured }}
        />
      }
      endMarker={
        <Text variant="caption" color="textMuted" align="center">
          The last 72 hours, ranked every 15 minutes by likes, comments and buzz around the web.
        </Text>
      }
    />
  );
}

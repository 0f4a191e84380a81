import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ContentItemOutput } from '../../services/api/generated';
import { PagedList, type PagedListProps } from '../ui/PagedList';
import { ContentCardsSkeleton } from './ContentCardsSkeleton';
import { ContentItemCard, getContentCardType } from './ContentItemCard';

function renderCard({ item }: ListRenderItemInfo<ContentItemOutput>) {
  return <ContentItemCard item={item} />;
}

export function ContentItemList(
  props: Omit<PagedListProps<ContentItemOutput>, 'renderItem' | 'skeleton'>,
) {
  return (
    <PagedList
      renderItem={renderCard}
      getItemType={getContentCardType}
      skeleton={<ContentCardsSkeleton />}
      {...props}
    />
  );
}

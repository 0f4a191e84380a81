import { useQuery } from '@tanstack/react-query';
import {
  listArticlesInfiniteOptions,
  listGiveawaysOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '../../services/api/queryClient';
import { selectFeaturedGiveaways } from '../../services/giveaways/presentation';
import { usePagedQuery } from '../usePagedQuery';

const CAROUSEL_ARTICLE_COUNT = 4;

export function useArticles() {
  return usePagedQuery({ ...listArticlesInfiniteOptions(), ...PERSISTED_QUERY_OPTIONS });
}

export function useFeatured() {
  const articles = useArticles();
  const giveaways = useQuery({
    ...listGiveawaysOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    select: page => selectFeaturedGiveaways(page.items),
  });

  function refresh() {
    articles.refresh();
    giveaways.refetch();
  }

  return {
    carouselArticles: articles.items.slice(0, CAROUSEL_ARTICLE_COUNT),
    olderArticles: { ...articles, items: articles.items.slice(CAROUSEL_ARTICLE_COUNT), refresh },
    giveaways,
  };
}

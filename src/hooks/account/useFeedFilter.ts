import { useGuestStore } from '../../stores/guestStore';
import type { FeedFilter } from '../../types/feed';

export function useFeedFilter(): [FeedFilter, (feedFilter: FeedFilter) => void] {
  const feedFilter = useGuestStore(state => state.feedFilter);
  return [feedFilter, value => useGuestStore.setState({ feedFilter: value })];
}

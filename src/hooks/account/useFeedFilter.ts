import { useMutation } from '@tanstack/react-query';
import { updateCurrentUserMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { useGuestStore } from '../../stores/guestStore';
import type { FeedFilter } from '../../types/feed';
import { updateCachedCurrentUser } from './currentUserCache';
import { useCurrentUser } from './useCurrentUser';

export function useFeedFilter(): [FeedFilter, (feedFilter: FeedFilter) => void] {
  const user = useCurrentUser();
  const guestFilter = useGuestStore(state => state.feedFilter);
  const { mutate: saveChanges } = useMutation({
    ...updateCurrentUserMutation(),
    scope: { id: 'feedFilter' },
    // The filter applies at once, so storing it can wait for a network, and fails silently.
    networkMode: 'online',
    meta: { hasInlineError: true },
  });

  function setFeedFilter(feedFilter: FeedFilter) {
    if (!user) return useGuestStore.setState({ feedFilter });
    updateCachedCurrentUser(() => ({ feedFilter }));
    saveChanges({ body: { feedFilter } });
  }

  return [user?.feedFilter ?? guestFilter, setFeedFilter];
}

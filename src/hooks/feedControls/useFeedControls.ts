import { useMutation, useQuery } from '@tanstack/react-query';
import { type FeedControlsOutput, updateFeedControls } from '../../services/api/generated';
import {
  createMuteMutation,
  deleteMuteMutation,
  getFeedControlsOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../../services/api/queryClient';
import { useCurrentUserId } from '../../stores/sessionStore';

type FeedPreferences = Omit<FeedControlsOutput, 'mutes'>;

/** Has no data for a guest. */
export function useFeedControls() {
  const isSignedIn = useCurrentUserId() !== null;
  return useQuery({ ...getFeedControlsOptions(), ...PERSISTED_QUERY_OPTIONS, enabled: isSignedIn });
}

function reloadFeeds(): void {
  void invalidateOperations('getFeed', 'getDigest', 'listTrendingItems');
}

function storeControls(controls: FeedControlsOutput): void {
  queryClient.setQueryData(getFeedControlsOptions().queryKey, controls);
  reloadFeeds();
}

/** Returns a function that applies changes at once, and restores the stored ones on failure. */
export function useUpdateFeedPreferences(): (changes: Partial<FeedPreferences>) => void {
  const { queryKey } = getFeedControlsOptions();
  const { mutate } = useMutation({
    scope: { id: 'feedPreferences' },
    mutationFn: (changes: Partial<FeedPreferences>) => updateFeedControls({ body: changes }),
    async onMutate(changes) {
      // The response of a running request would overwrite the changes.
      await queryClient.cancelQueries({ queryKey });
      const previous = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, previous && { ...previous, ...changes });
      return previous;
    },
    onError: (_error, _changes, previous) => queryClient.setQueryData(queryKey, previous),
    onSuccess: reloadFeeds,
  });
  return mutate;
}

export function useCreateMute({ hasInlineError = false } = {}) {
  return useMutation({
    ...createMuteMutation(),
    onSuccess: storeControls,
    meta: { hasInlineError },
  });
}

export function useDeleteMute() {
  return useMutation({ ...deleteMuteMutation(), onSuccess: storeControls });
}

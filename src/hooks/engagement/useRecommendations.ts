import { useMutation } from '@tanstack/react-query';
import type { TargetInput } from '../../services/api/generated';
import {
  createRecommendationMutation,
  listRecommendationRecipientsInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { usePagedQuery } from '../usePagedQuery';

/** The fan's mutual follows, and whether each already has this recommendation. */
export function useRecommendationRecipients(reference: TargetInput) {
  return usePagedQuery({
    ...listRecommendationRecipientsInfiniteOptions({ query: reference }),
    staleTime: 0,
  });
}

export function useCreateRecommendation() {
  return useMutation({
    ...createRecommendationMutation(),
    onSuccess: () => invalidateOperations('listRecommendationRecipients'),
  });
}

import { useMutation } from '@tanstack/react-query';
import {
  createBlockedTermMutation,
  deleteBlockedTermMutation,
  listBlockedTermsInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '../usePagedQuery';
import { invalidateAndNotify } from './mutationSuccess';

export function useBlockedTerms() {
  return usePagedQuery(listBlockedTermsInfiniteOptions());
}

export function useCreateBlockedTerm() {
  return useMutation({
    ...createBlockedTermMutation(),
    onSuccess: () => invalidateAndNotify('Term blocked', ['listBlockedTerms']),
    meta: { hasInlineError: true },
  });
}

export function useDeleteBlockedTerm() {
  return useMutation({
    ...deleteBlockedTermMutation(),
    onSuccess: () => invalidateAndNotify('Term allowed', ['listBlockedTerms']),
  });
}

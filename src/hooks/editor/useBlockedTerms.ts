import { useMutation } from '@tanstack/react-query';
import {
  createBlockedTermMutation,
  deleteBlockedTermMutation,
  listBlockedTermsInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { usePagedQuery } from '../usePagedQuery';

function reloadTerms(): Promise<void> {
  return invalidateOperations('listBlockedTerms');
}

export function useBlockedTerms() {
  return usePagedQuery(listBlockedTermsInfiniteOptions());
}

export function useCreateBlockedTerm() {
  return useMutation({
    ...createBlockedTermMutation(),
    onSuccess: reloadTerms,
    meta: { hasInlineError: true },
  });
}

export function useDeleteBlockedTerm() {
  return useMutation({ ...deleteBlockedTermMutation(), onSuccess: reloadTerms });
}

import { useMutation } from '@tanstack/react-query';
import {
  createBlockedTermMutation,
  deleteBlockedTermMutation,
  listBlockedTermsInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '../usePagedQuery';
import { finishChange } from './finishChange';

export function useBlockedTerms() {
  return usePagedQuery(listBlockedTermsInfiniteOptions());
}

export function useCreateBlockedTerm() {
  return useMutation({
    ...createBlockedTermMutation(),
    onSuccess: () => finishChange('Term blocked', ['listBlockedTerms']),
    meta: { hasInlineError: true },
  });
}

export function useDeleteBlockedTerm() {
  return useMutation({
    ...deleteBlockedTermMutation(),
    onSuccess: () => finishChange('Term allowed', ['listBlockedTerms']),
  });
}

import { useMutation } from '@tanstack/react-query';
import {
  updateCurrentUser,
  type UpdateCurrentUserInput,
  type UserSummary,
} from '../../services/api/generated';
import {
  invalidateOperations,
  matchEntity,
  updateCachedEntity,
} from '../../services/api/queryCache';
import { updateCachedCurrentUser } from './currentUserCache';

/** Returns a function that saves the profile. It rejects on failure, for the form to show. */
export function useUpdateProfile(): (changes: UpdateCurrentUserInput) => Promise<unknown> {
  return useMutation({
    mutationFn: (body: UpdateCurrentUserInput) => updateCurrentUser({ body }),
    meta: { hasInlineError: true },
    onSuccess({ data: user }) {
      updateCachedCurrentUser(() => user);
      updateCachedEntity(matchEntity<UserSummary>(user.id, 'handle'), summary => ({
        ...summary,
        handle: user.handle,
        avatarUrl: user.avatarUrl,
      }));
      void invalidateOperations('getProfile');
    },
  }).mutateAsync;
}

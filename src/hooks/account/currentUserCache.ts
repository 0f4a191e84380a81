import type { CurrentUserOutput } from '../../services/api/generated';
import { getCurrentUserOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { matchOperation } from '../../services/api/queryCache';
import { queryClient } from '../../services/api/queryClient';

export function setCachedCurrentUser(user: CurrentUserOutput): void {
  queryClient.setQueryData(getCurrentUserOptions().queryKey, user);
}

export function updateCachedCurrentUser(
  getChanges: (user: CurrentUserOutput) => Partial<CurrentUserOutput>,
): void {
  const user = queryClient.getQueryData(getCurrentUserOptions().queryKey);
  if (!user) return;
  // The response to an earlier request would overwrite the changes.
  void queryClient.cancelQueries(matchOperation('getCurrentUser'));
  setCachedCurrentUser({ ...user, ...getChanges(user) });
}

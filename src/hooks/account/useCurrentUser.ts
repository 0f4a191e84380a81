import { useQuery } from '@tanstack/react-query';
import type { CurrentUserOutput } from '../../services/api/generated';
import { getCurrentUserOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '../../services/api/queryClient';
import { useCurrentUserId } from '../../stores/sessionStore';

export function useCurrentUserQuery() {
  const userId = useCurrentUserId();
  return useQuery({
    ...getCurrentUserOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    enabled: userId !== null,
  });
}

/** Returns undefined for a guest, and while the account is loading. */
export function useCurrentUser(): CurrentUserOutput | undefined {
  const userId = useCurrentUserId();
  const { data: user } = useCurrentUserQuery();
  return user?.id === userId ? user : undefined;
}

export function useIsSuspended(): boolean {
  return Boolean(useCurrentUser()?.suspensionReason);
}

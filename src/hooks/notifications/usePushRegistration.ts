import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../context/AdaptersContext';
import { registerPushTokenMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { useSessionStore } from '../../stores/sessionStore';
import { useCurrentUser } from '../account/useCurrentUser';
import { useIsOnline } from '../useIsOnline';

/** Registers the phone for the signed-in account, and unregisters it when the session ends. */
export function usePushRegistration(): void {
  const { pushService } = useAdapters();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  // The permission prompt waits until the first sign-in is complete.
  const userId = user?.handle ? user.id : null;
  // A failure is silent, and the next start or reconnection repeats the request.
  const { mutate: registerToken } = useMutation({
    ...registerPushTokenMutation(),
    meta: { hasInlineError: true },
  });

  useEffect(() => {
    if (!userId || !isOnline) return;
    void pushService.register().then(token => token && registerToken({ body: { token } }));
  }, [userId, isOnline, pushService, registerToken]);

  useEffect(
    () =>
      useSessionStore.subscribe(({ session }, previous) => {
        if (previous.session && !session) void pushService.unregister();
      }),
    [pushService],
  );
}

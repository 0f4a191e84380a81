import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCurrentUser, useIsSuspended } from '../../hooks/account/useCurrentUser';
import { useSocketResync } from '../../hooks/useSocketEvent';
import { matchOperation } from '../../services/api/queryCache';
import { queryClient } from '../../services/api/queryClient';
import { useGuestStore } from '../../stores/guestStore';
import { useSessionStore } from '../../stores/sessionStore';

function reloadCurrentUser() {
  // The response would overwrite a pending optimistic change.
  if (queryClient.isMutating() > 0) return;
  void queryClient.invalidateQueries(matchOperation('getCurrentUser'), { cancelRefetch: false });
}

/** Restarts onboarding when the session ends and the guest store has no artistIds. */
function subscribeToSessionEnd(): () => void {
  return useSessionStore.subscribe(({ session }) => {
    if (session === null && useGuestStore.getState().artistIds.length === 0) {
      useGuestStore.setState({ hasCompletedOnboarding: false });
    }
  });
}

/** Opens SignIn, Suspension or ChooseHandle when the account's state requires it. */
export function AccountSync() {
  const navigation = useNavigation();
  const hasSessionExpired = useSessionStore(state => state.hasExpired);
  const needsHandle = useCurrentUser()?.handle === null;
  const isSuspended = useIsSuspended();

  useEffect(() => {
    if (hasSessionExpired) navigation.navigate('SignIn');
    else if (isSuspended) navigation.navigate('Suspension');
    else if (needsHandle) navigation.navigate('ChooseHandle');
  }, [navigation, hasSessionExpired, isSuspended, needsHandle]);

  useEffect(subscribeToSessionEnd, []);
  // A suspension ends the socket, which then reconnects.
  useSocketResync(reloadCurrentUser);

  return null;
}

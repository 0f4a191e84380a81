import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '../../context/AdaptersContext';
import { createSession, type CurrentUserOutput } from '../../services/api/generated';
import {
  completeOnboarding,
  getUnmergedArtistIds,
  markArtistsAsMerged,
  useGuestStore,
} from '../../stores/guestStore';
import { startSession } from '../../stores/sessionStore';
import { setCachedCurrentUser } from './currentUserCache';

/** Signs in and merges the guest's picks. onSignedIn runs before the app renders the account. */
export function useSignIn(onSignedIn: (user: CurrentUserOutput) => void) {
  const { signInProvider } = useAdapters();

  async function signIn() {
    const idToken = await signInProvider.requestIdToken();
    if (!idToken) return;
    const response = await createSession({
      body: {
        idToken,
        guestArtistIds: getUnmergedArtistIds(),
        guestFeedFilter: useGuestStore.getState().feedFilter,
      },
    });
    const { token, user } = response.data;
    startSession({ token, userId: user.id });
    setCachedCurrentUser(user);
    markArtistsAsMerged();
    if (user.handle !== null && user.followedArtistIds.length > 0) completeOnboarding();
    onSignedIn(user);
  }

  return useMutation({ mutationFn: signIn, meta: { hasInlineError: true } });
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { deleteSession } from '../../services/api/generated';
import { requestConfirmation } from '../../stores/confirmationStore';
import { endSession, useSessionStore } from '../../stores/sessionStore';

export function signOut(): void {
  const token = useSessionStore.getState().session?.token;
  endSession();
  // The phone has discarded the token, so a session that is not revoked now expires unused.
  deleteSession({ auth: token }).catch(() => undefined);
}

/** Returns a function that asks for confirmation, signs out and returns to the tabs. */
export function useSignOut(): () => Promise<void> {
  const navigation = useNavigation();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'You can keep browsing as a guest. Unsent messages and posts will be discarded.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    navigation.dispatch(StackActions.popTo('Main'));
    signOut();
  };
}

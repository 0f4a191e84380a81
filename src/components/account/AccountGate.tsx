import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren } from 'react';
import { useCurrentUserId } from '../../stores/sessionStore';
import { Screen } from '../ui/Screen';
import { SignInInvitation } from './SignInInvitation';

/** Replaces a screen that only accounts can open, when the session ends while it is open. */
export function AccountGate({ children }: PropsWithChildren) {
  if (useCurrentUserId() !== null) return children;
  return (
    <Screen title="Account">
      <SignInInvitation
        icon={UserRound}
        title="You’re signed out"
        message="Sign in again to open this page."
      />
    </Screen>
  );
}

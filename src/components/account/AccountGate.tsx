import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren } from 'react';
import { useCurrentUserId } from '../../stores/sessionStore';
import { GuestScreen } from './GuestScreen';

/** Replaces a screen that only accounts can open, when the session ends while it is open. */
export function AccountGate({ children }: PropsWithChildren) {
  if (useCurrentUserId() !== null) return children;
  return (
    <GuestScreen
      screenTitle="Account"
      icon={UserRound}
      title="You’re signed out"
      message="Sign in to open this page."
    />
  );
}

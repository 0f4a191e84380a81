import Mail from 'lucide-react-native/icons/mail';
import type { PropsWithChildren } from 'react';
import { useCurrentUserId } from '../../stores/sessionStore';
import { GuestScreen } from '../account/GuestScreen';

/** Shows a guest the invitation to sign in instead of a messaging screen. */
export function MessagesGate({ children }: PropsWithChildren) {
  if (useCurrentUserId() !== null) return children;
  return (
    <GuestScreen
      screenTitle="Messages"
      icon={Mail}
      title="Talk comebacks with friends"
      message="Sign in to message the fans you follow and start group chats."
    />
  );
}

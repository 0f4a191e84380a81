import type { PropsWithChildren } from 'react';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import type { StatusMessageProps } from '../ui/StatusMessage';
import { SignInInvitation } from './SignInInvitation';

interface GuestScreenProps extends PropsWithChildren, Omit<StatusMessageProps, 'action'> {
  screenTitle: string;
}

/** The guest state of a stack screen that needs an account. children follow the invitation. */
export function GuestScreen({ screenTitle, children, ...invitationProps }: GuestScreenProps) {
  return (
    <Screen title={screenTitle} offlineMessage="Offline – reconnect to sign in">
      <ScreenScrollView>
        <SignInInvitation {...invitationProps} />
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

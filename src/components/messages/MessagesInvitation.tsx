import Mail from 'lucide-react-native/icons/mail';
import { SignInInvitation } from '../account/SignInInvitation';
import { Screen } from '../ui/Screen';

/** What a guest sees in place of a messaging screen. */
export function MessagesInvitation() {
  return (
    <Screen title="Messages">
      <SignInInvitation
        icon={Mail}
        title="Talk comebacks with friends"
        message="Sign in to message the fans you follow and start group chats."
      />
    </Screen>
  );
}

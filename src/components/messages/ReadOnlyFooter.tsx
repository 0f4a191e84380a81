import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsSuspended } from '../../hooks/account/useCurrentUser';
import type { ConversationDetail } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ChatNotice } from './ChatNotice';
import { RequestActions } from './RequestActions';

/** Replaces the composer with the reason why the user cannot write, or the step that lets them. */
export function ReadOnlyFooter({ conversation }: { conversation?: ConversationDetail }) {
  const navigation = useNavigation();
  const isGuest = useCurrentUserId() === null;
  const isSuspended = useIsSuspended();

  if (isGuest) {
    return (
      <Button
        label="Sign in to join the chat"
        onPress={() => navigation.navigate('SignIn')}
        style={styles.signInButton}
      />
    );
  }
  if (isSuspended) {
    return (
      <ChatNotice title="Your account is suspended" message="You can read, but you can’t write.">
        <Button label="See why" size="small" onPress={() => navigation.navigate('Suspension')} />
      </ChatNotice>
    );
  }
  if (conversation?.isRequest && !conversation.isFrozen) {
    return <RequestActions conversation={conversation} />;
  }
  return (
    <ChatNotice title="This chat is closed" message="You can read it, but no one can write." />
  );
}

const styles = StyleSheet.create({
  signInButton: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});

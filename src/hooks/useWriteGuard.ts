import { useNavigation } from '@react-navigation/native';
import { useCurrentUserId } from '../stores/sessionStore';
import { useIsOnline } from './useIsOnline';

interface WriteControlProps {
  disabled: boolean;
  onPress: () => void;
}

/**
 * Gates every write: `<Button {...guardWrite(follow)} />` is disabled offline, and prompts a guest
 * to sign in instead of calling follow.
 */
export function useWriteGuard(): (write: () => void) => WriteControlProps {
  const navigation = useNavigation();
  const isGuest = useCurrentUserId() === null;
  const isOnline = useIsOnline();

  return write => ({
    disabled: !isOnline,
    onPress: () => (isGuest ? navigation.navigate('SignIn') : write()),
  });
}

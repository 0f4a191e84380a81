import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useStartDm } from '../../hooks/messages/useStartDm';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { IconButton } from '../ui/IconButton';

export function MessageUserButton({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const { startDm, isStarting } = useStartDm(conversationId =>
    navigation.navigate('ChatRoom', { conversationId }),
  );
  const { disabled, onPress } = guardWrite(() => startDm(userId));

  return (
    <IconButton
      icon={Mail}
      label="Message"
      variant="outline"
      iconSize={20}
      disabled={disabled || isStarting}
      onPress={onPress}
    />
  );
}

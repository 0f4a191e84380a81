import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useInboxCounts } from '../../hooks/messages/useConversations';
import { IconButton } from '../ui/IconButton';

export function MessagesButton() {
  const navigation = useNavigation();
  const { unreadCount } = useInboxCounts();

  return (
    <IconButton
      icon={Mail}
      label="Messages"
      unreadCount={unreadCount}
      onPress={() => navigation.navigate('Messages')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useUnreadNotificationCount } from '../../hooks/notifications/useNotifications';
import { IconButton } from '../ui/IconButton';

export function NotificationsButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon={Bell}
      label="Notifications"
      unreadCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

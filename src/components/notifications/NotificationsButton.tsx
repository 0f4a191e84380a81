import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '../ui/IconButton';

export function NotificationsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Bell}
      label="Notifications"
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { IconButton } from '../ui/IconButton';

export function MessagesButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon={Mail} label="Messages" onPress={() => navigation.navigate('Messages')} />
  );
}

import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton(props: Partial<IconButtonProps>) {
  const navigation = useNavigation();
  return (
    <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} {...props} />
  );
}

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useLikedGridPrivacy } from '../../hooks/account/useLikedGridPrivacy';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

export function PrivacyGroup() {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const { isHidden, togglePrivacy } = useLikedGridPrivacy();

  return (
    <ListGroup title="Privacy">
      <SwitchRow
        icon={EyeOff}
        label="Hide my likes"
        description="Only you see your Liked grid"
        isOn={isHidden}
        {...guardWrite(togglePrivacy)}
      />
      <ListRow icon={Ban} label="Blocked users" onPress={() => navigation.navigate('BlockList')} />
    </ListGroup>
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Linking } from 'react-native';
import {
  useIsPushDenied,
  usePushSettings,
  useUpdatePushSetting,
} from '../../hooks/notifications/usePushSettings';
import { useIsOnline } from '../../hooks/useIsOnline';
import { zPushType } from '../../services/api/generated/zod.gen';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { PUSH_TYPES } from './pushTypes';

/** The push toggles of a signed-in fan's Settings. */
export function PushSettingsGroup() {
  const isOnline = useIsOnline();
  const isPushDenied = useIsPushDenied();
  const { data: settings, isLoadingError, refetch } = usePushSettings();
  const updatePushSetting = useUpdatePushSetting();

  return (
    <ListGroup title="Push notifications">
      {isPushDenied && (
        <ListRow
          icon={BellOff}
          label="Allow notifications in Settings"
          description="They’re off on this phone. Your list in the app still updates."
          onPress={() => Linking.openSettings()}
        />
      )}
      {isLoadingError && (
        <ListRow
          icon={CloudOff}
          label="Couldn’t load your choices"
          accessory={
            <Button variant="outline" size="small" label="Retry" onPress={() => refetch()} />
          }
        />
      )}
      {zPushType.options.map(type => {
        const isOn = !settings?.mutedTypes.includes(type);
        return (
          <SwitchRow
            key={type}
            icon={PUSH_TYPES[type].icon}
            label={PUSH_TYPES[type].label}
            isOn={isOn}
            disabled={!settings || !isOnline}
            onPress={() => updatePushSetting.mutate({ type, isEnabled: !isOn })}
          />
        );
      })}
    </ListGroup>
  );
}

import { useAdapters } from '../../context/AdaptersContext';
import type { PushMessage } from '../../services/adapters/pushService';
import type { PushType } from '../../services/api/generated';
import { usePushSettings } from './usePushSettings';

/** Returns a function that shows a local notification, unless the fan has muted its type. */
export function useDisplayNotification(): (type: PushType, message: PushMessage) => void {
  const { pushService } = useAdapters();
  const { data: settings } = usePushSettings();

  return (type, message) => {
    if (!settings?.mutedTypes.includes(type)) void pushService.displayMessage(message);
  };
}

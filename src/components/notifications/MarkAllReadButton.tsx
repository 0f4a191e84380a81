import CheckCheck from 'lucide-react-native/icons/check-check';
import { useWindowDimensions } from 'react-native';
import {
  useMarkAllNotificationsRead,
  useUnreadNotificationCount,
} from '../../hooks/notifications/useNotifications';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { COMPACT_FONT_SCALE } from '../../theme';
import { HeaderButton } from '../ui/HeaderButton';
import { IconButton } from '../ui/IconButton';

export function MarkAllReadButton() {
  const { fontScale } = useWindowDimensions();
  const unreadCount = useUnreadNotificationCount();
  const { mutate, isPending } = useMarkAllNotificationsRead();
  const guardWrite = useWriteGuard();
  const props = { label: 'Mark all read', ...guardWrite(() => mutate({})) };

  if (unreadCount === 0) return null;
  // A larger label leaves no room for the screen's title.
  if (fontScale > COMPACT_FONT_SCALE) return <IconButton icon={CheckCheck} {...props} />;
  return <HeaderButton variant="plain" isLoading={isPending} {...props} />;
}

import CheckCheck from 'lucide-react-native/icons/check-check';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  useMarkAllNotificationsRead,
  useUnreadNotificationCount,
} from '../../hooks/notifications/useNotifications';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { Button } from '../ui/Button';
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
  return (
    <Button variant="plain" size="small" isLoading={isPending} {...props} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.sm },
});

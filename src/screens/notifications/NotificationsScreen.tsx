import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet } from 'react-native';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { NotificationList } from '../../components/notifications/NotificationList';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import {
  useMarkAllNotificationsRead,
  useUnreadNotificationCount,
} from '../../hooks/notifications/useNotifications';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useCurrentUserId } from '../../stores/sessionStore';
import { spacing } from '../../theme';

export function NotificationsScreen() {
  const isGuest = useCurrentUserId() === null;
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const guardWrite = useWriteGuard();

  return (
    <Screen
      title="Notifications"
      actions={
        unreadCount > 0 && (
          <Button
            variant="plain"
            size="small"
            label="Mark all read"
            isLoading={markAllRead.isPending}
            {...guardWrite(() => markAllRead.mutate({}))}
            style={styles.action}
          />
        )
      }
    >
      {isGuest ? (
        <ScreenScrollView>
          <SignInInvitation
            icon={Bell}
            title="Hear back from other fans"
            message="Sign in to see likes, replies, recommendations and giveaway results."
          />
        </ScreenScrollView>
      ) : (
        <NotificationList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { marginRight: spacing.sm },
});

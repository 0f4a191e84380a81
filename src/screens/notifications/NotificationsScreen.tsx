import Bell from 'lucide-react-native/icons/bell';
import { GuestScreen } from '../../components/account/GuestScreen';
import { MarkAllReadButton } from '../../components/notifications/MarkAllReadButton';
import { NotificationList } from '../../components/notifications/NotificationList';
import { Screen } from '../../components/ui/Screen';
import { useCurrentUserId } from '../../stores/sessionStore';

export function NotificationsScreen() {
  const isGuest = useCurrentUserId() === null;

  if (isGuest) {
    return (
      <GuestScreen
        screenTitle="Notifications"
        icon={Bell}
        title="Hear back from other fans"
        message="Sign in to see likes, replies, recommendations and giveaway results."
      />
    );
  }
  return (
    <Screen title="Notifications" actions={<MarkAllReadButton />}>
      <NotificationList />
    </Screen>
  );
}

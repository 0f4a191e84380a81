import Bell from 'lucide-react-native/icons/bell';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { MarkAllReadButton } from '../../components/notifications/MarkAllReadButton';
import { NotificationList } from '../../components/notifications/NotificationList';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useCurrentUserId } from '../../stores/sessionStore';

export function NotificationsScreen() {
  const isGuest = useCurrentUserId() === null;

  return (
    <Screen title="Notifications" actions={<MarkAllReadButton />}>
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

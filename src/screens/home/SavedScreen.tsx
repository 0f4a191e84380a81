import Bookmark from 'lucide-react-native/icons/bookmark';
import { GuestScreen } from '../../components/account/GuestScreen';
import { SavedList } from '../../components/saved/SavedList';
import { Screen } from '../../components/ui/Screen';
import { useCurrentUserId } from '../../stores/sessionStore';

export function SavedScreen() {
  const isGuest = useCurrentUserId() === null;

  if (isGuest) {
    return (
      <GuestScreen
        screenTitle="Saved"
        icon={Bookmark}
        title="Keep your favorites"
        message="Sign in to save stories and posts. Only you can see them."
      />
    );
  }
  return (
    <Screen title="Saved">
      <SavedList />
    </Screen>
  );
}

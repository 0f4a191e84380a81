import Bookmark from 'lucide-react-native/icons/bookmark';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { SavedList } from '../../components/saved/SavedList';
import { Screen } from '../../components/ui/Screen';
import { useCurrentUserId } from '../../stores/sessionStore';

export function SavedScreen() {
  const isGuest = useCurrentUserId() === null;

  return (
    <Screen title="Saved">
      {isGuest ? (
        <SignInInvitation
          icon={Bookmark}
          title="Keep your favorites"
          message="Sign in to save stories and posts. Only you can see them."
        />
      ) : (
        <SavedList />
      )}
    </Screen>
  );
}

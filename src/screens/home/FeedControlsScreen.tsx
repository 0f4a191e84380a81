import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { FeedControlGroups } from '../../components/feedControls/FeedControlGroups';
import { FeedControlsSkeleton } from '../../components/feedControls/FeedControlsSkeleton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useFeedControls } from '../../hooks/feedControls/useFeedControls';
import { useCurrentUserId } from '../../stores/sessionStore';

export function FeedControlsScreen() {
  const isGuest = useCurrentUserId() === null;
  const query = useFeedControls();

  return (
    <Screen title="Feed controls">
      {isGuest ? (
        <SignInInvitation
          icon={SlidersHorizontal}
          title="Tune your feed"
          message="Sign in to mute sources and spoilers, or to see only an artist’s official posts."
        />
      ) : (
        <QueryView query={query} skeleton={<FeedControlsSkeleton />}>
          {controls => <FeedControlGroups controls={controls} />}
        </QueryView>
      )}
    </Screen>
  );
}

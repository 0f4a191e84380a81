import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { GuestScreen } from '../../components/account/GuestScreen';
import { FeedControlGroups } from '../../components/feedControls/FeedControlGroups';
import { FeedControlsSkeleton } from '../../components/feedControls/FeedControlsSkeleton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useFeedControls } from '../../hooks/feedControls/useFeedControls';
import { useCurrentUserId } from '../../stores/sessionStore';

export function FeedControlsScreen() {
  const isGuest = useCurrentUserId() === null;
  const query = useFeedControls();

  if (isGuest) {
    return (
      <GuestScreen
        screenTitle="Feed controls"
        icon={SlidersHorizontal}
        title="Tune your feed"
        message="Sign in to mute sources and spoilers, or to see only an artist’s official posts."
      />
    );
  }
  return (
    <Screen title="Feed controls">
      <QueryView
        query={query}
        skeleton={<FeedControlsSkeleton />}
        failureTitle="Couldn’t load your controls"
      >
        {controls => <FeedControlGroups controls={controls} />}
      </QueryView>
    </Screen>
  );
}

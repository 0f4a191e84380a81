import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { SignInInvitation } from '../../components/account/SignInInvitation';
import { ArtistAvatar } from '../../components/catalog/ArtistAvatar';
import { MuteRow } from '../../components/feedControls/MuteRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import {
  useFeedControls,
  useUpdateFeedPreferences,
} from '../../hooks/feedControls/useFeedControls';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { FeedControlsOutput } from '../../services/api/generated';
import { useCurrentUserId } from '../../stores/sessionStore';
import { toggleValue } from '../../utils/arrays';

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
        <QueryView query={query} skeleton={<RowsSkeleton />}>
          {controls => <ControlGroups controls={controls} />}
        </QueryView>
      )}
    </Screen>
  );
}

function ControlGroups({ controls }: { controls: FeedControlsOutput }) {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const updatePreferences = useUpdateFeedPreferences();
  const artists = useArtists(useFollowedArtistIds() ?? []);
  const { groupsStories, mutes, officialOnlyArtistIds } = controls;

  return (
    <ScreenScrollView>
      <ListGroup title="Stories">
        <SwitchRow
          icon={Layers}
          label="Show each story once"
          description="When several outlets cover the same news"
          isOn={groupsStories}
          {...guardWrite(() => updatePreferences({ groupsStories: !groupsStories }))}
        />
      </ListGroup>
      <ListGroup title="Muted">
        {mutes.map(mute => (
          <MuteRow key={mute.id} mute={mute} />
        ))}
        <ListRow
          icon={Plus}
          label="Mute a word"
          description="To mute a source, press and hold one of its cards"
          {...guardWrite(() => navigation.navigate('MuteWord'))}
        />
      </ListGroup>
      {artists.length > 0 && (
        <ListGroup title="Official only">
          {artists.map(artist => (
            <SwitchRow
              key={artist.id}
              leading={<ArtistAvatar artist={artist} size={36} />}
              label={artist.name}
              description={
                officialOnlyArtistIds.includes(artist.id) ? 'Official only' : 'Everything'
              }
              isOn={officialOnlyArtistIds.includes(artist.id)}
              {...guardWrite(() =>
                updatePreferences({
                  officialOnlyArtistIds: toggleValue(officialOnlyArtistIds, artist.id),
                }),
              )}
            />
          ))}
        </ListGroup>
      )}
    </ScreenScrollView>
  );
}

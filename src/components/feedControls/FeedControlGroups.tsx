import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { useUpdateFeedPreferences } from '../../hooks/feedControls/useFeedControls';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { FeedControlsOutput } from '../../services/api/generated';
import { toggleValue } from '../../utils/arrays';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SwitchRow } from '../ui/SwitchRow';
import { MuteRow } from './MuteRow';

export function FeedControlGroups({ controls }: { controls: FeedControlsOutput }) {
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

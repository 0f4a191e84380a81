import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import {
  ALL_TAB,
  FOLLOWING_TAB,
  selectCommunityTab,
  useCommunityTabStore,
} from '../../stores/communityTabStore';
import { ArtistPicker } from '../catalog/ArtistPicker';
import { Chip } from '../ui/Chip';
import { ChipTabs } from '../ui/ChipTabs';

export function CommunityTabs() {
  const tab = useCommunityTabStore(state => state.tab);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const followedIds = useFollowedArtistIds() ?? [];
  // An artist from the picker has a tab while it is selected.
  const artists = useArtists([...new Set([...followedIds, tab])]);
  const options = [
    { value: FOLLOWING_TAB, label: 'Following' },
    ...artists.map(artist => ({ value: artist.id, label: artist.name })),
    { value: ALL_TAB, label: 'All' },
  ];

  return (
    <>
      <ChipTabs options={options} value={tab} onChange={selectCommunityTab}>
        <Chip icon={Search} label="More artists" onPress={() => setIsPickerOpen(true)} />
      </ChipTabs>
      {isPickerOpen && (
        <ArtistPicker
          selectedIds={[tab]}
          maximumCount={1}
          onChange={([artistId = tab]) => selectCommunityTab(artistId)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

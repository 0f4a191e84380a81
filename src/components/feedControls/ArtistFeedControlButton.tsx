import BadgeCheck from 'lucide-react-native/icons/badge-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import {
  useFeedControls,
  useUpdateFeedPreferences,
} from '../../hooks/feedControls/useFeedControls';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { toggleValue } from '../../utils/arrays';
import { ActionSheet } from '../ui/ActionSheet';
import { CheckMark } from '../ui/CheckMark';
import { IconButton } from '../ui/IconButton';

const LEVELS = [
  {
    isOfficialOnly: false,
    icon: Sparkles,
    label: 'Everything',
    description: 'News, photos and fan-made content too',
  },
  {
    isOfficialOnly: true,
    icon: BadgeCheck,
    label: 'Official only',
    description: 'Only what the artist publishes',
  },
];

export function ArtistFeedControlButton({ artist }: { artist: { id: string; name: string } }) {
  const guardWrite = useWriteGuard();
  const officialOnlyIds = useFeedControls().data?.officialOnlyArtistIds;
  const updatePreferences = useUpdateFeedPreferences();
  const [isOpen, setIsOpen] = useState(false);
  const isRestricted = officialOnlyIds?.includes(artist.id);

  function setLevel(isOfficialOnly: boolean) {
    if (!officialOnlyIds || isOfficialOnly === isRestricted) return;
    updatePreferences({ officialOnlyArtistIds: toggleValue(officialOnlyIds, artist.id) });
  }

  return (
    <>
      <IconButton
        icon={isRestricted ? BadgeCheck : SlidersHorizontal}
        label={`Feed controls for ${artist.name}`}
        variant="outline"
        {...guardWrite(() => setIsOpen(true))}
      />
      <ActionSheet
        title={`${artist.name} in your feed`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={LEVELS.map(({ isOfficialOnly, ...row }) => ({
          ...row,
          role: 'radio',
          'aria-checked': isOfficialOnly === isRestricted,
          accessory: <CheckMark isChecked={isOfficialOnly === isRestricted} />,
          disabled: !officialOnlyIds,
          onPress: () => setLevel(isOfficialOnly),
        }))}
      />
    </>
  );
}

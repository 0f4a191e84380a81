import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState } from 'react';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { ContentItemOutput } from '../../services/api/generated';
import { openReportSheet } from '../../stores/engagementSheetStore';
import { openMuteSourceSheet } from '../../stores/muteSourceStore';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

/** A header button of Content Detail. */
export function ContentItemMenu({ item }: { item: ContentItemOutput }) {
  const guardWrite = useWriteGuard();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={Ellipsis} label="More options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title="Options"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          item.sourceId !== null && {
            icon: VolumeOff,
            label: `Mute ${item.sourceName}`,
            ...guardWrite(() => openMuteSourceSheet(item)),
          },
          {
            icon: Flag,
            label: 'Report story',
            ...guardWrite(() => openReportSheet({ targetType: 'content', targetId: item.id })),
          },
        ]}
      />
    </>
  );
}

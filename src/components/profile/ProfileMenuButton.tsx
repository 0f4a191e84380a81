import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useBlockUser } from '../../hooks/account/useBlockUser';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { ProfileOutput } from '../../services/api/generated';
import { openReportSheet } from '../../stores/engagementSheetStore';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton, type IconButtonProps } from '../ui/IconButton';

interface ProfileMenuButtonProps extends Pick<IconButtonProps, 'variant'> {
  profile: ProfileOutput;
}

export function ProfileMenuButton({ profile, variant }: ProfileMenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const guardWrite = useWriteGuard();
  const blockUser = useBlockUser();

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Profile options"
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Profile options"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: Flag,
            label: 'Report',
            description: 'Ask an editor to review this account',
            ...guardWrite(() => openReportSheet({ targetType: 'user', targetId: profile.id })),
          },
          !profile.isBlocked && {
            icon: Ban,
            label: 'Block',
            description: 'Hide their posts, comments and messages',
            isDestructive: true,
            ...guardWrite(() => blockUser(profile)),
          },
        ]}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useBlockUser } from '../../hooks/account/useBlockUser';
import { getConversationTitle } from '../../hooks/messages/labels';
import { useLeaveConversation } from '../../hooks/messages/useConversationMutations';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { ConversationOutput, UserSummary } from '../../services/api/generated';
import { openReportSheet } from '../../stores/engagementSheetStore';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';

interface ConversationMenuProps {
  conversation: ConversationOutput;
  isOpen: boolean;
  onOpenDetails: () => void;
  onClose: () => void;
}

export function ConversationMenu({
  conversation,
  onOpenDetails,
  ...sheetProps
}: ConversationMenuProps) {
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const blockUser = useBlockUser();
  const leaveConversation = useLeaveConversation(() => navigation.goBack());
  const leaveProps = { isDestructive: true, ...guardWrite(() => leaveConversation(conversation)) };

  async function blockPeer(peer: UserSummary) {
    if (await blockUser(peer)) navigation.goBack();
  }

  function getDmActions(peer: UserSummary): SheetAction[] {
    const deleteAction = { label: 'Delete chat', icon: Trash, ...leaveProps };
    if (peer.deleted) return [deleteAction];
    return [
      { label: 'View profile', icon: UserRound, onPress: onOpenDetails },
      {
        label: 'Report',
        icon: Flag,
        ...guardWrite(() => openReportSheet({ targetType: 'user', targetId: peer.id })),
      },
      { label: 'Block', icon: Ban, isDestructive: true, ...guardWrite(() => blockPeer(peer)) },
      deleteAction,
    ];
  }

  const groupActions = [
    { label: 'Group details', icon: UsersRound, onPress: onOpenDetails },
    { label: 'Leave group', icon: LogOut, ...leaveProps },
  ];

  return (
    <ActionSheet
      {...sheetProps}
      title={getConversationTitle(conversation)}
      actions={conversation.peer ? getDmActions(conversation.peer) : groupActions}
    />
  );
}

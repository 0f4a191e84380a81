import { setStringAsync } from 'expo-clipboard';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useBlockUser } from '../../hooks/account/useBlockUser';
import type { TimelineRow } from '../../hooks/messages/timeline';
import { useUnsendMessage } from '../../hooks/messages/useConversationMutations';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { MessageOutput } from '../../services/api/generated';
import { showToast } from '../../services/toasts';
import { openReportSheet } from '../../stores/engagementSheetStore';
import {
  discardOutboxEntry,
  isAcknowledged,
  type OutboxEntry,
  retryOutboxEntry,
} from '../../stores/outboxStore';
import { ChatBubble } from './ChatBubble';
import { PreviewMenu } from './PreviewMenu';

interface ChatMessageMenuProps {
  row: TimelineRow;
  anchorY?: number;
  /** Absent when the user cannot write. */
  onReply?: (messageId: string) => void;
  onClose: () => void;
}

async function copyText(text: string) {
  await setStringAsync(text);
  showToast('Copied');
}

export function ChatMessageMenu({ row, anchorY, onReply, onClose }: ChatMessageMenuProps) {
  const { message, isOwn } = row;
  const guardWrite = useWriteGuard();
  const blockUser = useBlockUser();
  const unsendMessage = useUnsendMessage(message.conversationId);
  const { text } = message;
  const copyAction = text !== null && { label: 'Copy', icon: Copy, onPress: () => copyText(text) };

  const getAcknowledgedActions = ({ id, sender }: MessageOutput) => [
    onReply !== undefined && { label: 'Reply', icon: Reply, onPress: () => onReply(id) },
    copyAction,
    isOwn && {
      label: 'Unsend',
      icon: Undo2,
      isDestructive: true,
      ...guardWrite(() => unsendMessage(id)),
    },
    !isOwn && {
      label: 'Report',
      icon: Flag,
      ...guardWrite(() => openReportSheet({ targetType: 'message', targetId: id })),
    },
    !isOwn &&
      !sender.deleted && {
        label: `Block @${sender.handle}`,
        icon: Ban,
        isDestructive: true,
        ...guardWrite(() => blockUser(sender)),
      },
  ];

  const getOutboxActions = (entry: OutboxEntry) => [
    entry.errorCode !== null && {
      label: 'Retry',
      icon: RotateCw,
      onPress: () => retryOutboxEntry(entry),
    },
    copyAction,
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => discardOutboxEntry(entry) },
  ];

  return (
    <PreviewMenu
      label="Message options"
      actions={
        isAcknowledged(message) ? getAcknowledgedActions(message) : getOutboxActions(message)
      }
      alignItems={isOwn ? 'flex-end' : 'flex-start'}
      anchorY={anchorY}
      onClose={onClose}
    >
      <ChatBubble row={{ ...row, startsRun: true, endsRun: true }} />
    </PreviewMenu>
  );
}

import { setStringAsync } from 'expo-clipboard';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useBlockUser } from '../../hooks/account/useBlockUser';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { CommentOutput } from '../../services/api/generated';
import { showToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/confirmationStore';
import { openReportSheet } from '../../stores/engagementSheetStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { ActionSheet } from '../ui/ActionSheet';

interface CommentMenuProps {
  comment: CommentOutput;
  isOpen: boolean;
  onClose: () => void;
  onDelete: (comment: CommentOutput) => void;
}

export function CommentMenu({ comment, onDelete, ...sheetProps }: CommentMenuProps) {
  const guardWrite = useWriteGuard();
  const blockUser = useBlockUser();
  const isOwnComment = comment.authorId === useCurrentUserId();
  const { author } = comment;

  async function copyText() {
    await setStringAsync(comment.text);
    showToast('Comment copied');
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this comment?',
      message: comment.replyCount > 0 ? 'The replies to it will stay.' : 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onDelete(comment);
  }

  if (!author) return null;
  return (
    <ActionSheet
      {...sheetProps}
      title={isOwnComment ? 'Your comment' : `@${author.handle}’s comment`}
      actions={[
        { icon: Copy, label: 'Copy text', onPress: copyText },
        !isOwnComment && {
          icon: Flag,
          label: 'Report comment',
          ...guardWrite(() => openReportSheet({ targetType: 'comment', targetId: comment.id })),
        },
        !isOwnComment && {
          icon: Ban,
          label: `Block @${author.handle}`,
          isDestructive: true,
          ...guardWrite(() => blockUser(author)),
        },
        isOwnComment && {
          icon: Trash,
          label: 'Delete comment',
          isDestructive: true,
          ...guardWrite(confirmDeletion),
        },
      ]}
    />
  );
}

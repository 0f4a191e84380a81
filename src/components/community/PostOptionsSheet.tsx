import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useBlockUser } from '../../hooks/account/useBlockUser';
import { useDeletePost } from '../../hooks/community/usePost';
import { useUserFollow } from '../../hooks/profile/useUserFollow';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { buildAppLink, copyLink } from '../../services/links';
import { openReportSheet } from '../../stores/engagementSheetStore';
import { closePostOptions, usePostOptionsStore } from '../../stores/postOptionsStore';
import { useCurrentUserId } from '../../stores/sessionStore';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';

/** The one options menu of every post; openPostOptions shows it. */
export function PostOptionsSheet() {
  const { post, isOpen } = usePostOptionsStore();
  const userId = useCurrentUserId();
  const guardWrite = useWriteGuard();
  const changeFollow = useUserFollow();
  const blockUser = useBlockUser();
  const deletePost = useDeletePost();

  if (!post) return null;
  const { id, author } = post;
  const authorActions: SheetAction[] = [
    { label: 'Delete post', icon: Trash, isDestructive: true, ...guardWrite(() => deletePost(id)) },
  ];
  const readerActions: SheetAction[] = [
    {
      label: `${author.isFollowing ? 'Unfollow' : 'Follow'} @${author.handle}`,
      icon: author.isFollowing ? UserRoundMinus : UserRoundPlus,
      ...guardWrite(() => changeFollow({ userId: author.id, isFollowing: !author.isFollowing })),
    },
    {
      label: 'Report post',
      icon: Flag,
      ...guardWrite(() => openReportSheet({ targetType: 'post', targetId: id })),
    },
    {
      label: `Block @${author.handle}`,
      icon: Ban,
      isDestructive: true,
      ...guardWrite(() => blockUser(author)),
    },
  ];

  return (
    <ActionSheet
      title="Post options"
      isOpen={isOpen}
      onClose={closePostOptions}
      actions={[
        { label: 'Copy link', icon: Link, onPress: () => copyLink(buildAppLink(`posts/${id}`)) },
        ...(author.id === userId ? authorActions : readerActions),
      ]}
    />
  );
}

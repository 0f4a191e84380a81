import Bookmark from 'lucide-react-native/icons/bookmark';
import { type SavableTarget, useBookmarkToggle } from '../../hooks/saved/useBookmarkToggle';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { TargetType } from '../../services/api/generated';
import { IconButton } from '../ui/IconButton';

interface BookmarkButtonProps {
  targetType: TargetType;
  target: SavableTarget;
}

export function BookmarkButton({ targetType, target }: BookmarkButtonProps) {
  const guardWrite = useWriteGuard();
  const toggleBookmark = useBookmarkToggle();

  return (
    <IconButton
      icon={Bookmark}
      label={target.isSaved ? 'Remove from Saved' : 'Add to Saved'}
      iconSize={19}
      color={target.isSaved ? 'link' : 'textMuted'}
      isFilled={target.isSaved}
      {...guardWrite(() => toggleBookmark(targetType, target))}
    />
  );
}

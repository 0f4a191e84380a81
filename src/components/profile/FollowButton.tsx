import { useUserFollow } from '../../hooks/profile/useUserFollow';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useCurrentUserId } from '../../stores/sessionStore';
import { Button, type ButtonProps } from '../ui/Button';

interface FollowButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  user: { id: string; handle: string | null; isFollowing: boolean };
  /** The variant while user.isFollowing is false; otherwise it is 'outline'. */
  variant?: ButtonProps['variant'];
}

/** Renders nothing for the viewer's own account. */
export function FollowButton({ user, size = 'small', variant, style }: FollowButtonProps) {
  const guardWrite = useWriteGuard();
  const changeFollow = useUserFollow();
  const label = user.isFollowing ? 'Following' : 'Follow';

  if (useCurrentUserId() === user.id) return null;
  return (
    <Button
      label={label}
      aria-label={`${label} @${user.handle}`}
      variant={user.isFollowing ? 'outline' : variant}
      size={size}
      style={style}
      {...guardWrite(() => changeFollow({ userId: user.id, isFollowing: !user.isFollowing }))}
    />
  );
}

import { useUnblockUser } from '../../hooks/account/useBlockUser';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { FanSummary } from '../../services/api/generated';
import { Button, type ButtonProps } from '../ui/Button';

interface UnblockButtonProps extends Pick<ButtonProps, 'size'> {
  user: FanSummary;
}

export function UnblockButton({ user, size = 'small' }: UnblockButtonProps) {
  const guardWrite = useWriteGuard();
  const unblock = useUnblockUser();

  return (
    <Button
      label="Unblock"
      aria-label={`Unblock @${user.handle}`}
      variant="outline"
      size={size}
      isLoading={unblock.isPending}
      {...guardWrite(() => unblock.mutate(user))}
    />
  );
}

import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function AccountActionsGroup() {
  const guardWrite = useWriteGuard();
  const confirmSignOut = useSignOut();
  const { confirmDeletion, isDeleting } = useDeleteAccount();

  return (
    <ListGroup title="Account">
      <ListRow icon={LogOut} label="Sign out" accessory={null} onPress={confirmSignOut} />
      <ListRow
        icon={Trash}
        label={isDeleting ? 'Deleting…' : 'Delete account'}
        isDestructive
        accessory={null}
        {...(!isDeleting && guardWrite(confirmDeletion))}
      />
    </ListGroup>
  );
}

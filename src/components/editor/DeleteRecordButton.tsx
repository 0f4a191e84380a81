import Trash2 from 'lucide-react-native/icons/trash-2';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { requestConfirmation } from '../../stores/confirmationStore';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface DeleteRecordButtonProps {
  /** The kind of record, such as "article". */
  recordName: string;
  confirmationMessage?: string;
  isDeleting: boolean;
  onDelete: () => void;
}

/** The last row of an edit form. It calls onDelete after a confirmation. */
export function DeleteRecordButton({
  recordName,
  confirmationMessage = 'Fans will no longer see it. This can’t be undone.',
  isDeleting,
  onDelete,
}: DeleteRecordButtonProps) {
  const guardWrite = useWriteGuard();

  async function confirmDeletion() {
    if (isDeleting) return;
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${recordName}?`,
      message: confirmationMessage,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <ListGroup>
      <ListRow
        isDestructive
        icon={Trash2}
        label={isDeleting ? 'Deleting…' : `Delete ${recordName}`}
        accessory={null}
        {...guardWrite(confirmDeletion)}
      />
    </ListGroup>
  );
}

import Trash2 from 'lucide-react-native/icons/trash-2';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { requestConfirmation } from '../../stores/confirmationStore';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface DeleteRecordButtonProps {
  /** The kind of record, such as "article". */
  noun: string;
  consequence?: string;
  onDelete: () => void;
}

/** The last row of an edit form. It asks before it calls onDelete. */
export function DeleteRecordButton({
  noun,
  consequence = 'Fans will no longer see it. This can’t be undone.',
  onDelete,
}: DeleteRecordButtonProps) {
  const guardWrite = useWriteGuard();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${noun}?`,
      message: consequence,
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
        label={`Delete ${noun}`}
        accessory={null}
        {...guardWrite(confirmDeletion)}
      />
    </ListGroup>
  );
}

import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { EditorArtistSummary } from '../../../services/api/generated';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

const ARCHIVE_ACTION = {
  verb: 'Archive',
  icon: Archive,
  isDestructive: true,
  message:
    'Fans will no longer find this artist, and their stories move to Entertainment. You can restore them later.',
};
const RESTORE_ACTION = {
  verb: 'Restore',
  icon: ArchiveRestore,
  isDestructive: false,
  message: 'The artist returns with their followers and the last 30 days of stories.',
};

interface ArchiveArtistButtonProps {
  artist: EditorArtistSummary;
  onChange: (isArchived: boolean) => void;
}

/** Archives a listed artist or restores an archived one, after a confirmation. */
export function ArchiveArtistButton({ artist, onChange }: ArchiveArtistButtonProps) {
  const guardWrite = useWriteGuard();
  const isArchived = artist.archivedAt !== null;
  const { verb, icon, isDestructive, message } = isArchived ? RESTORE_ACTION : ARCHIVE_ACTION;

  async function confirmChange() {
    const title = `${verb} ${artist.name}?`;
    if (await requestConfirmation({ title, message, confirmLabel: verb, isDestructive })) {
      onChange(!isArchived);
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon={icon}
        label={`${verb} artist`}
        isDestructive={isDestructive}
        accessory={null}
        {...guardWrite(confirmChange)}
      />
    </ListGroup>
  );
}

import { format } from 'date-fns/format';
import Newspaper from 'lucide-react-native/icons/newspaper';
import WholeWord from 'lucide-react-native/icons/whole-word';
import { useDeleteMute } from '../../hooks/feedControls/useFeedControls';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { MuteOutput } from '../../services/api/generated';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

export function MuteRow({ mute }: { mute: MuteOutput }) {
  const guardWrite = useWriteGuard();
  const deletion = useDeleteMute();

  return (
    <ListRow
      icon={mute.sourceId ? Newspaper : WholeWord}
      label={mute.label}
      description={
        mute.expiresAt ? `Until ${format(mute.expiresAt, 'MMM d, h:mm a')}` : 'Until you unmute'
      }
      accessory={
        <Button
          label="Unmute"
          aria-label={`Unmute ${mute.label}`}
          variant="outline"
          size="small"
          isLoading={deletion.isPending}
          {...guardWrite(() => deletion.mutate({ path: { id: mute.id } }))}
        />
      }
    />
  );
}

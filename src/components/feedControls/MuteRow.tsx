import { format } from 'date-fns/format';
import Newspaper from 'lucide-react-native/icons/newspaper';
import WholeWord from 'lucide-react-native/icons/whole-word';
import X from 'lucide-react-native/icons/x';
import { useDeleteMute } from '../../hooks/feedControls/useFeedControls';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { MuteOutput } from '../../services/api/generated';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

export function MuteRow({ mute }: { mute: MuteOutput }) {
  const guardWrite = useWriteGuard();
  const deleteMute = useDeleteMute();
  const unmuteControl = guardWrite(() => deleteMute.mutate({ path: { id: mute.id } }));

  return (
    <ListRow
      icon={mute.sourceId ? Newspaper : WholeWord}
      label={mute.label}
      description={
        mute.expiresAt ? `Until ${format(mute.expiresAt, 'MMM d, h:mm a')}` : 'Until you unmute'
      }
      accessory={
        <IconButton
          icon={X}
          label={`Unmute ${mute.label}`}
          iconSize={18}
          color="textMuted"
          disabled={unmuteControl.disabled || deleteMute.isPending}
          onPress={unmuteControl.onPress}
        />
      }
    />
  );
}

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useCreateMute } from '../../hooks/feedControls/useFeedControls';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { showToast } from '../../services/toasts';
import { useMuteSourceStore } from '../../stores/muteSourceStore';
import { ActionSheet } from '../ui/ActionSheet';
import { MUTE_DURATION_OPTIONS } from './muteDurations';

const DURATION_ICONS = { day: Clock, week: CalendarDays, unlimited: VolumeX };

export function MuteSourceSheet() {
  const { isOpen, sourceId, sourceName } = useMuteSourceStore();
  const guardWrite = useWriteGuard();
  const { mutate } = useCreateMute();
  const onSuccess = () => showToast(`${sourceName} is muted. Undo it in Feed controls.`);

  if (!sourceId) return null;
  return (
    <ActionSheet
      title={`Mute ${sourceName}`}
      isOpen={isOpen}
      onClose={() => useMuteSourceStore.setState({ isOpen: false })}
      actions={MUTE_DURATION_OPTIONS.map(({ value: duration, label }) => ({
        label,
        icon: DURATION_ICONS[duration],
        ...guardWrite(() => mutate({ body: { sourceId, duration } }, { onSuccess })),
      }))}
    />
  );
}

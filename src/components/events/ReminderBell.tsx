import { isFuture } from 'date-fns/isFuture';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEventReminder } from '../../hooks/events/useEventReminder';
import type { EventOutput } from '../../services/api/generated';
import { getReminderTime } from '../../services/events/reminderPlan';
import { IconButton, type IconButtonProps } from '../ui/IconButton';

interface ReminderBellProps extends Pick<IconButtonProps, 'variant'> {
  event: EventOutput;
}

export function ReminderBell({ event, variant }: ReminderBellProps) {
  const { hasReminder, toggleReminder } = useEventReminder(event);

  if (!isFuture(getReminderTime(event))) return null;
  return (
    <IconButton
      role="switch"
      aria-checked={hasReminder}
      label={`Remind me: ${event.title}`}
      variant={variant}
      icon={hasReminder ? BellRing : BellPlus}
      iconSize={20}
      color={hasReminder ? 'link' : 'text'}
      isFilled={hasReminder}
      onPress={toggleReminder}
    />
  );
}

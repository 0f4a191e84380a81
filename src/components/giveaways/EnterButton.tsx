import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useGiveawayEntry } from '../../hooks/giveaways/useGiveawayEntry';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { GiveawayOutput } from '../../services/api/generated';
import { showToast } from '../../services/toasts';
import { Button, type ButtonProps } from '../ui/Button';

interface EnterButtonProps {
  giveaway: GiveawayOutput;
  size: ButtonProps['size'];
}

export function EnterButton({ giveaway, size }: EnterButtonProps) {
  const guardWrite = useWriteGuard();
  const isEditor = useCurrentUser()?.role === 'editor';
  const { enterGiveaway, isEntering } = useGiveawayEntry(giveaway.id);

  if (isEditor) {
    return <Button disabled size={size} variant="outline" label="Editors can’t enter" />;
  }
  if (giveaway.ownTicket) {
    return (
      <Button
        size={size}
        variant="outline"
        icon={TicketCheck}
        label="Already entered"
        onPress={() => showToast(`Already entered. Your ticket is ${giveaway.ownTicket}.`)}
      />
    );
  }
  return <Button size={size} label="Enter" isLoading={isEntering} {...guardWrite(enterGiveaway)} />;
}

import { useChatEvents } from '../../hooks/messages/useChatEvents';
import { useOutboxSender } from '../../hooks/messages/useOutboxSender';

/** Receives and sends messages for as long as the app runs. */
export function MessageSync() {
  useChatEvents();
  useOutboxSender();
  return null;
}

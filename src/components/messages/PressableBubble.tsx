import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
} from 'react-native';
import { useOpenTarget } from '../../hooks/engagement/useOpenTarget';
import type { TimelineRow } from '../../hooks/messages/timeline';
import { type ChatMessage, isAcknowledged } from '../../stores/outboxStore';
import { Pressable } from '../ui/Pressable';
import { ChatBubble } from './ChatBubble';

const MENU_ACTION = { name: 'longpress', label: 'Message options' };
const QUOTE_ACTION = { name: 'openQuote', label: 'Show the quoted message' };

export interface BubbleHandlers {
  onOpenImage: (message: ChatMessage) => void;
  /** pageY is the position of the touch, which a screen reader's action does not have. */
  onOpenMenu: (message: ChatMessage, pageY?: number) => void;
  onJumpToMessage: (messageId: string) => void;
}

/** A screen reader treats the bubble as one element, so its quote is an accessibility action. */
export function PressableBubble({
  row,
  onOpenImage,
  onOpenMenu,
  onJumpToMessage,
}: BubbleHandlers & { row: TimelineRow }) {
  const openTarget = useOpenTarget();
  const { message } = row;

  function openMenu({ nativeEvent }: GestureResponderEvent) {
    onOpenMenu(message, nativeEvent.pageY);
  }

  function openQuote() {
    if (message.replyTo) onJumpToMessage(message.replyTo.id);
  }

  function handlePress(event: GestureResponderEvent) {
    if (isAcknowledged(message) && message.sharedTarget) openTarget(message.sharedTarget);
    else if (message.image) onOpenImage(message);
    else openMenu(event);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === QUOTE_ACTION.name) openQuote();
    else onOpenMenu(message);
  }

  return (
    <Pressable
      role="article"
      accessibilityActions={message.replyTo ? [MENU_ACTION, QUOTE_ACTION] : [MENU_ACTION]}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={handlePress}
      onLongPress={openMenu}
      style={styles.bubble}
    >
      <ChatBubble row={row} onPressQuote={openQuote} onLongPress={openMenu} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '80%' },
});

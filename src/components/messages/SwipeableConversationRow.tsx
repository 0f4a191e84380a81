import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { getConversationTitle } from '../../hooks/messages/labels';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ConversationOutput } from '../../services/api/generated';
import { brandColors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ConversationRow } from './ConversationRow';

interface SwipeableConversationRowProps {
  conversation: ConversationOutput;
  onOpen: () => void;
  onLeave: () => void;
}

/** An inbox row. A swipe to the left reveals Leave for a group, and Delete for a DM. */
export function SwipeableConversationRow({
  conversation,
  onOpen,
  onLeave,
}: SwipeableConversationRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isOnline = useIsOnline();
  const isGroup = conversation.kind === 'group';
  const label = isGroup ? 'Leave' : 'Delete';
  const Glyph = isGroup ? LogOut : Trash;

  // A recycled row must not stay open for its next conversation.
  useLayoutEffect(() => swipeableRef.current?.close(), [conversation.id]);

  function leaveConversation() {
    swipeableRef.current?.close();
    onLeave();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={() => (
        <Pressable
          aria-label={`${label} ${getConversationTitle(conversation)}`}
          disabled={!isOnline}
          onPress={leaveConversation}
          style={styles.action}
        >
          <Glyph size={20} color={brandColors.onBadge} />
          <Text
            variant="smallStrong"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.actionLabel}
          >
            {label}
          </Text>
        </Pressable>
      )}
    >
      <ConversationRow
        conversation={conversation}
        onPress={onOpen}
        accessibilityActions={isOnline ? [{ name: 'leave', label }] : []}
        onAccessibilityAction={onLeave}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The default would clip the row's shadow.
  container: { overflow: 'visible' },
  action: {
    width: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: brandColors.badge,
  },
  actionLabel: { color: brandColors.onBadge },
});

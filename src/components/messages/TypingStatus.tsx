import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../context/ThemeContext';
import { getSenderName } from '../../hooks/messages/labels';
import { useTypingUserIds } from '../../hooks/messages/useTyping';
import type { ConversationDetail } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { Text } from '../ui/Text';

const DOT_DELAYS_MS = [0, 100, 200];

function AnimatedDot({ delayMs }: { delayMs: number }) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withDelay(delayMs, withRepeat(withTiming(-3, { duration: 300 }), -1, true)));
  }, [offset, delayMs]);

  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingStatus({ conversation }: { conversation: ConversationDetail }) {
  const styles = useStyles();
  const userIds = useTypingUserIds(conversation.id);
  const names = conversation.members
    .filter(({ user }) => userIds.includes(user.id))
    .map(({ user }) => getSenderName(user));
  if (names.length === 0) return null;

  const subject = names.length > 2 ? `${names.length} fans` : names.join(' and ');
  return (
    <View style={styles.row}>
      <View style={styles.bubble}>
        {DOT_DELAYS_MS.map(delayMs => (
          <AnimatedDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.label}>
        {`${subject} ${names.length === 1 ? 'is' : 'are'} typing`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  bubble: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  label: { flex: 1 },
}));

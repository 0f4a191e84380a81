import { type PropsWithChildren, useEffectEvent, useLayoutEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { type ChatMessage, getMessageKey } from '../../stores/outboxStore';

const NEW_MESSAGE_AGE_MS = 2_000;
const ENTRANCE_TIMING = { duration: 300, easing: Easing.out(Easing.cubic) };
const ENTRANCE_DISTANCE = 20;

/** Returns 0 for a message that has just been sent, and 1 for any other. */
function getInitialProgress({ sentAt }: ChatMessage): number {
  // The age is negative when the phone's clock is behind the server's.
  return Math.abs(Date.now() - Date.parse(sentAt)) < NEW_MESSAGE_AGE_MS ? 0 : 1;
}

/** Fades a new message in. The entering prop runs only on mount, which a recycled row skips. */
export function MessageEntrance({
  message,
  children,
}: PropsWithChildren<{ message: ChatMessage }>) {
  const messageKey = getMessageKey(message);
  const progress = useSharedValue(getInitialProgress(message));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_DISTANCE }],
  }));

  const startAnimation = useEffectEvent(() => {
    progress.set(getInitialProgress(message));
    progress.set(withTiming(1, ENTRANCE_TIMING));
  });
  // The acknowledgement replaces message and keeps messageKey, so it does not animate again.
  useLayoutEffect(() => startAnimation(), [messageKey]);

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

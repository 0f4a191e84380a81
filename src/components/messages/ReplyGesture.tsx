import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Reply from 'lucide-react-native/icons/reply';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../ui/Icon';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;

interface ReplyGestureProps extends PropsWithChildren {
  /** The gesture is disabled without it. */
  onReply?: () => void;
}

/** Calls onReply after a swipe to the left. A swipe to the right navigates back on iOS. */
export function ReplyGesture({ onReply, children }: ReplyGestureProps) {
  const distance = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: distance.get() / REPLY_DISTANCE }));

  function startReply() {
    void impactAsync(ImpactFeedbackStyle.Light);
    onReply?.();
  }

  const gesture = Gesture.Pan()
    .enabled(onReply !== undefined)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => distance.set(clamp(-translationX, 0, REPLY_DISTANCE)))
    .onEnd((_event, isCompleted) => {
      if (isCompleted && distance.get() === REPLY_DISTANCE) scheduleOnRN(startReply);
      distance.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={rowStyle}>
        {children}
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon icon={Reply} color="link" />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: REPLY_DISTANCE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

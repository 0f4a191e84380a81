import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Heart from 'lucide-react-native/icons/heart';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { toggleLike } from '../../hooks/engagement/toggleLike';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { LikeState, TargetInput } from '../../services/api/generated';
import { formatQuantity } from '../../utils/numbers';
import { Icon } from '../ui/Icon';
import { CounterButton } from './CounterButton';

const HEART_SPRING = { damping: 9, stiffness: 420, mass: 0.7 };

export function LikeButton({
  reference,
  isLiked,
  likeCount,
}: LikeState & { reference: TargetInput }) {
  const guardWrite = useWriteGuard();
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isLiked ? 'like' : 'textMuted';

  function handlePress() {
    if (!isLiked) {
      scale.set(withSequence(withTiming(0.5, { duration: 70 }), withSpring(1, HEART_SPRING)));
      void impactAsync(ImpactFeedbackStyle.Light);
    }
    void toggleLike(reference, { isLiked, likeCount });
  }

  return (
    <CounterButton
      aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatQuantity(likeCount, 'like')}`}
      count={likeCount}
      color={color}
      {...guardWrite(handlePress)}
    >
      <Animated.View style={heartStyle}>
        <Icon icon={Heart} color={color} isFilled={isLiked} />
      </Animated.View>
    </CounterButton>
  );
}

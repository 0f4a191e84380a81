import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const BUBBLES = [
  { width: '56%', height: 56, isOwn: false },
  { width: '66%', height: 78, isOwn: true },
  { width: '48%', height: 56, isOwn: false },
  { width: '62%', height: 78, isOwn: false },
  { width: '52%', height: 56, isOwn: true },
  { width: '70%', height: 100, isOwn: false },
  { width: '44%', height: 56, isOwn: false },
  { width: '58%', height: 56, isOwn: true },
] as const;

/** Fills its parent from the bottom, as the messages do. */
export function ChatSkeleton() {
  return (
    <Skeleton style={styles.bubbles}>
      {BUBBLES.map(({ isOwn, ...size }, index) => (
        <View key={index} style={isOwn && styles.own}>
          <SkeletonBlock {...size} radius={20} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  bubbles: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 10,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
  },
  own: { alignItems: 'flex-end' },
});

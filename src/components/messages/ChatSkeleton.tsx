import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const BUBBLES = [
  { width: '62%', height: 72, isOwn: false },
  { width: '52%', height: 56, isOwn: true },
  { width: '70%', height: 96, isOwn: false },
  { width: '44%', height: 56, isOwn: false },
  { width: '58%', height: 56, isOwn: true },
] as const;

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
  bubbles: { gap: spacing.md },
  own: { alignItems: 'flex-end' },
});

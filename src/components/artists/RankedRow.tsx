import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { Pressable } from '../ui/Pressable';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

export const RANKED_IMAGE_SIZE = 48;

interface RankedRowProps {
  rank: number;
  image: ReactNode;
  title: string;
  detail: string;
  accessory?: ReactNode;
  onPress: () => void;
}

export function RankedRow({ rank, image, title, detail, accessory, onPress }: RankedRowProps) {
  return (
    <Pressable role="link" onPress={onPress} style={styles.row}>
      <Text
        variant="heading"
        color="link"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.rank}
      >
        {rank}
      </Text>
      {image}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      {accessory}
    </Pressable>
  );
}

interface RankedRowsSkeletonProps {
  rowCount?: number;
  imageRadius: number;
}

export function RankedRowsSkeleton({ rowCount = 9, imageRadius }: RankedRowsSkeletonProps) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.rank}>
            <SkeletonBlock width={14} height={18} />
          </View>
          <SkeletonBlock width={RANKED_IMAGE_SIZE} aspectRatio={1} radius={imageRadius} />
          <View style={[styles.text, styles.skeletonLines]}>
            <SkeletonBlock width="50%" />
            <SkeletonBlock width="35%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
    paddingRight: spacing.xs,
  },
  rank: { minWidth: 28, alignItems: 'center' },
  text: { flex: 1 },
  skeletonLines: { gap: spacing.sm },
});

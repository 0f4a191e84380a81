import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface RankedRowProps {
  rank: number;
  picture: ReactNode;
  title: string;
  detail: string;
  accessory?: ReactNode;
  onPress: () => void;
}

export function RankedRow({ rank, picture, title, detail, accessory, onPress }: RankedRowProps) {
  return (
    <Pressable role="link" onPress={onPress} style={styles.row}>
      <Text variant="heading" color="link" align="center" style={styles.rank}>
        {rank}
      </Text>
      {picture}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1}>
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

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
    paddingRight: spacing.xs,
  },
  rank: { minWidth: 24 },
  text: { flex: 1 },
});

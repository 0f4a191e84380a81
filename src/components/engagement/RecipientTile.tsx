import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, mediaColors, radii, spacing } from '../../theme';
import { Pressable, type PressableProps } from '../ui/Pressable';
import { Text } from '../ui/Text';

export const RECIPIENT_AVATAR_SIZE = 56;

interface RecipientTileProps extends PressableProps {
  name: string;
  avatar: ReactNode;
  /** Shows a check mark, and ignores presses. */
  isSent: boolean;
  onSend: () => void;
}

export function RecipientTile({ name, avatar, isSent, onSend, ...props }: RecipientTileProps) {
  return (
    <Pressable {...props} onPress={isSent ? undefined : onSend} style={styles.tile}>
      <View>
        {avatar}
        {isSent && (
          <View style={[StyleSheet.absoluteFill, styles.sentOverlay]}>
            <Check size={26} strokeWidth={3} color={mediaColors.text} />
          </View>
        )}
      </View>
      <Text
        variant={isSent ? 'smallStrong' : 'small'}
        color={isSent ? 'success' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {isSent ? 'Sent' : name}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { width: 80, alignItems: 'center', gap: 5, paddingHorizontal: spacing.xs },
  sentOverlay: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: mediaColors.scrim,
  },
});

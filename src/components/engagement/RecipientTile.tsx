import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Pressable, type PressableProps } from '../ui/Pressable';
import { Text } from '../ui/Text';

export const RECIPIENT_AVATAR_SIZE = 56;

interface RecipientTileProps extends PressableProps {
  name: string;
  avatar: ReactNode;
  /** Replaces avatar with a check mark, and ignores presses. */
  isSent: boolean;
  onSend: () => void;
}

export function RecipientTile({ name, avatar, isSent, onSend, ...props }: RecipientTileProps) {
  const styles = useStyles();

  return (
    <Pressable {...props} onPress={isSent ? undefined : onSend} style={styles.tile}>
      {isSent ? (
        <View style={styles.sentMark}>
          <Icon icon={Check} size={26} strokeWidth={3} color="onPrimary" />
        </View>
      ) : (
        avatar
      )}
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

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { width: 80, alignItems: 'center', gap: 5, paddingHorizontal: spacing.xs },
  sentMark: {
    width: RECIPIENT_AVATAR_SIZE,
    height: RECIPIENT_AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
}));

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface ComposerAttachmentProps {
  title: string;
  description: string;
  leading?: ReactNode;
  removal?: { label: string; onPress: () => void };
}

/** The quote or photo that the next message will carry. */
export function ComposerAttachment({
  title,
  description,
  leading,
  removal,
}: ComposerAttachmentProps) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {leading}
      <View style={styles.text}>
        <Text variant="labelStrong" color="link" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {description}
        </Text>
      </View>
      {removal && <IconButton icon={X} iconSize={18} color="textMuted" {...removal} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
}));

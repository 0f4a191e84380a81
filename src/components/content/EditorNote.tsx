import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Text } from '../ui/Text';
import { HashtagText } from './HashtagText';

export function EditorNote({ note }: { note: string }) {
  const styles = useStyles();

  return (
    <View style={styles.note}>
      <Text variant="overline" color="link">
        Editor’s note
      </Text>
      <HashtagText variant="quotation" text={note} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
    backgroundColor: colors.surfaceMuted,
  },
}));

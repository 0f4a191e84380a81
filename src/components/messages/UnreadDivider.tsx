import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';

export function UnreadDivider() {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text variant="overline" color="link">
        New messages
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: 2,
    paddingBottom: spacing.md,
  },
  line: { flex: 1, height: 1, opacity: 0.35, backgroundColor: colors.link },
}));

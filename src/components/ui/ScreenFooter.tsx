import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';

/** Holds a screen's main action below its scrolling content, clear of the home bar. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;

  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

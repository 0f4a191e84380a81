import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { BackButton } from './BackButton';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  offlineMessage?: string;
}

/** A stack screen with its header. The content handles the bottom inset, to scroll under it. */
export function Screen({ title, actions, offlineMessage, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <BackButton />
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      <OfflineBanner message={offlineMessage} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
}));

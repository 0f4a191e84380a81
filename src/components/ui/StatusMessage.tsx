import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { BrandStar } from './BrandStar';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty, failed or unavailable state, with the next action. */
export function StatusMessage({ icon, title, message, action }: StatusMessageProps) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.emblem}>
        <Icon icon={icon} size={30} color="link" strokeWidth={1.75} />
        <View style={styles.star}>
          <BrandStar size={16} />
        </View>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.xl,
  },
  emblem: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  star: { position: 'absolute', top: 2, right: 0 },
  message: { maxWidth: 300 },
  action: { minWidth: 120, marginTop: spacing.lg },
}));

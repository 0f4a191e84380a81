import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const STATE_DISPLAY = {
  done: { icon: Check, color: 'onPrimary', label: 'Done' },
  upcoming: { icon: Hourglass, color: 'textMuted', label: 'Still to come' },
  failed: { icon: X, color: 'onPrimary', label: 'Failed' },
} as const;

export interface DrawStepProps {
  state: keyof typeof STATE_DISPLAY;
  title: string;
  message: string;
  /** A hash or seed in hexadecimal. */
  evidence?: string | null;
}

export function DrawStep({ state, title, message, evidence }: DrawStepProps) {
  const styles = useStyles();
  const { icon, color, label } = STATE_DISPLAY[state];

  return (
    <View style={styles.step}>
      <View accessible role="img" aria-label={label} style={[styles.marker, styles[state]]}>
        <Icon icon={icon} size={14} color={color} strokeWidth={2.5} />
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
        {evidence && (
          <View style={styles.evidence}>
            <Text selectable variant="small" color="textMuted">
              {evidence.match(/.{8}/g)?.join(' ')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  done: { backgroundColor: colors.success },
  upcoming: { backgroundColor: colors.surfaceMuted },
  failed: { backgroundColor: colors.danger },
  text: { flex: 1, gap: 2 },
  evidence: {
    marginTop: 6,
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));

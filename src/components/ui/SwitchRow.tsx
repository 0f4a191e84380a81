import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import { mediaColors, spacing } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Pressable } from './Pressable';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'leading'> {
  isOn: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** The label is a touch target too, but the switch alone is the screen reader's control. */
export function SwitchRow({ isOn, disabled, onPress, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const styles = useIsTextEnlarged() ? stackedStyles : inlineStyles;

  return (
    <View style={styles.row}>
      <Pressable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.label}
      >
        <ListRow {...rowProps} />
      </Pressable>
      <View style={styles.control}>
        <Switch
          // Switch does not translate aria-label.
          accessibilityLabel={rowProps.label}
          value={isOn}
          disabled={disabled}
          onValueChange={() => onPress()}
          trackColor={{ true: colors.link, false: colors.textMuted }}
          thumbColor={mediaColors.text}
        />
      </View>
    </View>
  );
}

const inlineStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  control: { marginRight: spacing.lg },
});

// The switch moves below the label, where a long word would otherwise break.
const stackedStyles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  label: { marginBottom: -spacing.xs },
  control: { alignSelf: 'flex-start', marginLeft: spacing.lg },
});

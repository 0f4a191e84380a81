import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { mediaColors, spacing } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Pressable } from './Pressable';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'leading'> {
  isOn: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** The whole row is the touch target, and the switch alone is the screen reader's control. */
export function SwitchRow({ isOn, disabled, onPress, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();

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
      <View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  label: { flex: 1 },
});

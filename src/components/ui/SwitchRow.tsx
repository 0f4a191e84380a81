import { Switch } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { mediaColors } from '../../theme';
import { ListRow, type ListRowProps } from './ListRow';

// The preview's Switch takes its thumb's colour from activeThumbColor while it is on.
const THUMB_COLORS = { thumbColor: mediaColors.text, activeThumbColor: mediaColors.text };

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'leading'> {
  isOn: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function SwitchRow({ isOn, disabled, onPress, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.label}
          value={isOn}
          disabled={disabled}
          onValueChange={() => onPress()}
          trackColor={{ true: colors.link, false: colors.textMuted }}
          {...THUMB_COLORS}
        />
      }
    />
  );
}

import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii } from '../../theme';
import { Icon } from './Icon';

/** The indicator of a radio or checkbox. Its row carries the role and aria-checked. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();

  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={14} color="onPrimary" strokeWidth={3} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

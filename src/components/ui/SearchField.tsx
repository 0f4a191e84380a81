import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type TextInputProps, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon icon={Search} size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          iconSize={18}
          color="textMuted"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48 },
}));

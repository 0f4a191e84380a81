import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { SelectionProps } from '../../types/options';
import { Chip } from '../ui/Chip';
import { Field, type FieldProps } from './Field';

export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & SelectionProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.options}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 10 },
});

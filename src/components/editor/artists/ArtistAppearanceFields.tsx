import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { createThemedStyles } from '../../../context/ThemeContext';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../../theme';
import { ARTIST_GRADIENT_PRESETS } from '../../../theme/artistGradients';
import { ArtistAvatar } from '../../catalog/ArtistAvatar';
import { Field } from '../../forms/Field';
import { FormImageField } from '../../forms/FormImageField';
import { FormTextField } from '../../forms/FormTextField';
import { Pressable } from '../../ui/Pressable';
import type { ArtistFormProps } from './artistFormValues';

const COLOR_FIELDS = [
  { name: 'primaryColor', label: 'Light color', enterKeyHint: 'next' },
  { name: 'secondaryColor', label: 'Deep color', enterKeyHint: 'done' },
] as const;

export function ArtistAppearanceFields({ form }: ArtistFormProps) {
  const styles = useStyles();
  const { control } = form;
  const [primaryColor, secondaryColor] = useWatch({
    control,
    name: ['primaryColor', 'secondaryColor'],
  });
  const selectedPreset = ARTIST_GRADIENT_PRESETS.find(
    preset => preset.primaryColor === primaryColor && preset.secondaryColor === secondaryColor,
  );

  function applyPreset(preset: (typeof ARTIST_GRADIENT_PRESETS)[number]) {
    for (const { name } of COLOR_FIELDS) {
      form.setValue(name, preset[name], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <>
      <Field label="Colors">
        <View role="radiogroup" aria-label="Colors" style={styles.swatches}>
          {ARTIST_GRADIENT_PRESETS.map(preset => (
            <Pressable
              key={preset.name}
              role="radio"
              aria-label={preset.name}
              aria-checked={preset === selectedPreset}
              onPress={() => applyPreset(preset)}
              style={styles.swatch}
            >
              <View style={[styles.ring, preset === selectedPreset && styles.selectedRing]}>
                <ArtistAvatar
                  artist={{ ...preset, name: '', imageUrl: null }}
                  size={TOUCH_TARGET_SIZE}
                />
              </View>
            </Pressable>
          ))}
        </View>
      </Field>
      <View style={styles.colorFields}>
        {COLOR_FIELDS.map(field => (
          <View key={field.name} style={styles.colorField}>
            <FormTextField
              control={control}
              {...field}
              keyboardType="ascii-capable"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </View>
        ))}
      </View>
      <FormImageField
        control={control}
        name="image"
        label="Photo"
        shape="square"
        hint="Optional. Without one, fans see the colors."
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  swatch: { width: '20%', alignItems: 'center' },
  ring: { padding: 2, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.background },
  selectedRing: { borderColor: colors.primary },
  colorFields: { flexDirection: 'row', gap: spacing.md },
  colorField: { flex: 1 },
}));

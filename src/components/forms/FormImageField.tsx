import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { type FieldValues, useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { useImageUpload } from '../../hooks/media/useImageUpload';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { radii, spacing } from '../../theme';
import { imageFieldSchema, type ImageFieldValue } from '../../utils/imageField';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';
import { Field } from './Field';
import type { FormFieldProps } from './formField';

/** Uploads an editorial image as soon as it is picked. */
export function FormImageField<Values extends FieldValues, Output>({
  control,
  name,
  shape = 'wide',
  ...fieldProps
}: FormFieldProps<Values, Output, ImageFieldValue> & { shape?: 'wide' | 'square' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const guardWrite = useWriteGuard();
  const { pickAndUploadImage, isUploading, progress } = useImageUpload('editorial');
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const image = isUploading ? null : imageFieldSchema.parse(value);
  const lowercaseLabel = fieldProps.label.toLowerCase();

  async function chooseImage() {
    if (isUploading) return;
    const media = await pickAndUploadImage();
    if (media) onChange({ key: media.key, url: media.url });
  }

  return (
    <Field {...fieldProps} focusRef={ref} error={error?.message}>
      <View style={styles[shape]}>
        <Pressable
          aria-label={`${image ? 'Change' : 'Add'} ${lowercaseLabel}`}
          aria-busy={isUploading}
          {...guardWrite(chooseImage)}
          style={[styles.frame, !image && styles.emptyFrame]}
        >
          {image ? (
            <RemoteImage url={image.url} style={StyleSheet.absoluteFill} />
          ) : (
            <>
              {isUploading ? (
                <ActivityIndicator aria-hidden color={colors.link} />
              ) : (
                <Icon icon={ImagePlus} size={26} color="link" />
              )}
              <Text variant="labelStrong" color="link" align="center">
                {isUploading ? `Uploading ${Math.round(progress * 100)}%` : `Add ${lowercaseLabel}`}
              </Text>
            </>
          )}
        </Pressable>
        {image && (
          <IconButton
            icon={X}
            label={`Remove ${lowercaseLabel}`}
            variant="overlay"
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wide: { height: 180 },
  square: { width: 160, height: 160 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  emptyFrame: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.inputBorder },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));

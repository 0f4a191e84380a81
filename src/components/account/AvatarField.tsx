import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useImageUpload } from '../../hooks/media/useImageUpload';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MediaOutput } from '../../services/api/generated';
import { mediaColors, radii, spacing } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** Uploads a photo when it is picked. The field's value is its key, or null after a removal. */
export function AvatarField<Values extends FieldValues, Output>({
  savedUrl,
  ...binding
}: UseControllerProps<Values, FieldPath<Values>, Output> & { savedUrl: string | null }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [avatarUrl, setAvatarUrl] = useState(savedUrl);
  const { pickAndUploadImage, isUploading, progress } = useImageUpload('avatar');
  const { onChange } = useController(binding).field;

  function changePhoto(media: MediaOutput | null) {
    setAvatarUrl(media?.url ?? null);
    onChange(media?.key ?? null);
  }

  async function choosePhoto() {
    const media = await pickAndUploadImage();
    if (media) changePhoto(media);
  }

  return (
    <View style={styles.field}>
      <Pressable
        aria-label={avatarUrl ? 'Change photo' : 'Add a photo'}
        disabled={!isOnline || isUploading}
        onPress={choosePhoto}
      >
        <Avatar user={{ handle: null, avatarUrl }} size={112} />
        {isUploading && (
          <View style={[StyleSheet.absoluteFill, styles.scrim]}>
            <ActivityIndicator aria-hidden color={mediaColors.text} />
          </View>
        )}
        <View style={styles.cameraBadge}>
          <Icon icon={Camera} size={18} color="onPrimary" />
        </View>
      </Pressable>
      <View style={styles.caption}>
        {avatarUrl && !isUploading ? (
          <Button
            label="Remove photo"
            variant="plain"
            size="small"
            onPress={() => changePhoto(null)}
          />
        ) : (
          <Text variant="label" color="textMuted">
            {isUploading ? `Uploading ${Math.round(progress * 100)}%` : 'Photo (optional)'}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { alignItems: 'center' },
  scrim: { justifyContent: 'center', borderRadius: radii.pill, backgroundColor: mediaColors.scrim },
  cameraBadge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  caption: { minHeight: 36, justifyContent: 'center' },
}));

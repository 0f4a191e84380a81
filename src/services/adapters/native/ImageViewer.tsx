import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mediaColors, radii, spacing, textVariants, TOUCH_TARGET_SIZE } from '../../../theme';
import type { ImageViewerProps } from '../views';

export function ImageViewer({ imageUrls, initialIndex, onClose }: ImageViewerProps) {
  const insets = useSafeAreaInsets();

  return (
    <>
      <StatusBar style="light" />
      <ImageViewing
        visible
        images={imageUrls.map(uri => ({ uri }))}
        imageIndex={initialIndex}
        onRequestClose={onClose}
        // The default header ignores Android's insets.
        HeaderComponent={({ imageIndex }) => (
          <View style={[styles.header, { marginTop: insets.top }]}>
            <Text style={styles.position}>
              {imageUrls.length > 1 && `${imageIndex + 1} / ${imageUrls.length}`}
            </Text>
            <Pressable
              role="button"
              aria-label="Close"
              onPress={onClose}
              style={styles.closeButton}
            >
              <X color={mediaColors.text} />
            </Pressable>
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
  position: { ...textVariants.bodyStrong, color: mediaColors.text },
  closeButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: mediaColors.scrim,
  },
});

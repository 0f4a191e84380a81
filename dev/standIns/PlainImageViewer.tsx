import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../src/components/ui/IconButton';
import type { ImageViewerProps } from '../../src/services/adapters/views';
import { mediaColors, spacing } from '../../src/theme';

/** Stands in for react-native-image-viewing, which does not bundle for the browser. */
export function PlainImageViewer({ imageUrls, initialIndex, onClose }: ImageViewerProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return (
    <Modal animationType="fade" aria-label="Full-screen image" onRequestClose={onClose}>
      <FlatList
        horizontal
        pagingEnabled
        style={styles.pages}
        data={imageUrls}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        renderItem={({ item, index }) => (
          <Image
            source={item}
            accessibilityLabel={`Image ${index + 1} of ${imageUrls.length}`}
            contentFit="contain"
            style={{ width, height }}
          />
        )}
      />
      <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
        <IconButton icon={X} label="Close" variant="overlay" onPress={onClose} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  pages: { backgroundColor: mediaColors.letterbox },
  closeButton: { position: 'absolute', right: spacing.lg },
});

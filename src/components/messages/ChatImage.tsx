import { Image } from 'expo-image';
import { useState } from 'react';
import { createThemedStyles } from '../../context/ThemeContext';
import { renewMessageImage } from '../../hooks/messages/renewMessageImage';
import type { MediaOutput } from '../../services/api/generated';
import type { ChatMessage } from '../../stores/outboxStore';
import { radii } from '../../theme';

/** Requests a newly signed URL once, when image fails to load. Its key must be image.key. */
export function ChatImage({ message, image }: { message: ChatMessage; image: MediaOutput }) {
  const styles = useStyles();
  const [renewedImage, setRenewedImage] = useState<MediaOutput | null>(null);
  const { key, isAnimated, url, thumbUrl } = renewedImage ?? image;
  const aspectRatio = Math.min(Math.max(image.width / image.height, 0.75), 2);

  return (
    <Image
      // Signed URLs differ in each response and expire, so the cache must not depend on them.
      source={{ uri: isAnimated ? url : thumbUrl, cacheKey: key }}
      accessibilityLabel="Photo"
      transition={150}
      onError={renewedImage ? undefined : () => renewMessageImage(message).then(setRenewedImage)}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  image: { width: '100%', borderRadius: radii.md, backgroundColor: colors.surfaceMuted },
}));

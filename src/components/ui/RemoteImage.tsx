import { Image, type ImageProps } from 'expo-image';
import { useTheme } from '../../context/ThemeContext';

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  url: string;
  /** Omit it when nearby text already describes the image. */
  label?: string;
}

/** An image that shows a tint while it loads, and is safe in recycled list rows. */
export function RemoteImage({ url, label = '', style, ...props }: RemoteImageProps) {
  const { colors } = useTheme();
  return (
    <Image
      source={url}
      recyclingKey={url}
      accessible={label !== ''}
      accessibilityLabel={label}
      // With the default disk cache, a row that scrolls back into view decodes its image again.
      cachePolicy="memory-disk"
      transition={150}
      {...props}
      style={[{ backgroundColor: colors.surfaceMuted }, style]}
    />
  );
}

import type { LucideIcon } from 'lucide-react-native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../../context/ThemeContext';
import { useImageFallback } from '../../../hooks/content/useImageFallback';
import { radii } from '../../../theme';
import { Icon } from '../../ui/Icon';
import { RemoteImage } from '../../ui/RemoteImage';

interface ItemThumbnailProps {
  url?: string | null;
  /** Shown when there is no image. */
  icon?: LucideIcon;
}

export function ItemThumbnail({ url = null, icon = Newspaper }: ItemThumbnailProps) {
  const styles = useStyles();
  const image = useImageFallback(url);

  return (
    <View style={styles.tile}>
      {image.url ? (
        <RemoteImage url={image.url} onError={image.onError} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={icon} size={22} color="link" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));

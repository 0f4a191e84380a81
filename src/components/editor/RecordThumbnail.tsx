import type { LucideIcon } from 'lucide-react-native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import { radii } from '../../theme';
import { Icon } from '../ui/Icon';
import { RemoteImage } from '../ui/RemoteImage';

export const RECORD_THUMBNAIL_SIZE = 56;

interface RecordThumbnailProps {
  url?: string | null;
  /** Shown when url is missing or fails to load. */
  icon?: LucideIcon;
}

export function RecordThumbnail({ url = null, icon = Newspaper }: RecordThumbnailProps) {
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
    width: RECORD_THUMBNAIL_SIZE,
    height: RECORD_THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
}));

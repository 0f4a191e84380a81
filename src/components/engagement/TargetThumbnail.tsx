import { LinearGradient } from 'expo-linear-gradient';
import Images from 'lucide-react-native/icons/images';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import type { TargetPreview } from '../../services/api/generated';
import { brandColors, mediaColors, radii, spacing } from '../../theme';
import { getArtistGradient } from '../../theme/artistColors';
import { PlayBadge } from '../ui/MediaBadge';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';

interface TargetThumbnailProps {
  target: TargetPreview;
  size: DimensionValue;
  /** A grid tile has square corners, and room for the title of a target without an image. */
  isGridTile?: boolean;
}

function ImageFallback({ target, isGridTile }: Omit<TargetThumbnailProps, 'size'>) {
  const [artist] = useArtists(target.artistIds);
  const [, readableColor] = artist ? getArtistGradient(artist) : brandColors.iconTileGradient;
  const Glyph = target.targetType === 'post' ? Images : Newspaper;

  return (
    <LinearGradient
      colors={[readableColor, brandColors.espresso]}
      end={{ x: 0.5, y: 1.6 }}
      style={[styles.fill, isGridTile ? styles.titledFallback : styles.centered]}
    >
      <Glyph size={18} color={mediaColors.text} />
      {isGridTile && (
        <Text variant="subheading" numberOfLines={3} allowFontScaling={false} style={styles.title}>
          {target.title}
        </Text>
      )}
    </LinearGradient>
  );
}

/** A square picture of a content item or post. Without an image it takes its artist's colour. */
export function TargetThumbnail({ target, size, isGridTile = false }: TargetThumbnailProps) {
  const { url, onError } = useImageFallback(target.thumbUrl);

  return (
    <View aria-hidden style={[styles.frame, !isGridTile && styles.rounded, { width: size }]}>
      {url ? (
        <RemoteImage url={url} onError={onError} autoplay={false} style={styles.fill} />
      ) : (
        <ImageFallback target={target} isGridTile={isGridTile} />
      )}
      {url && target.mediaKind === 'video' && <PlayBadge size={isGridTile ? 36 : 22} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: 'hidden' },
  rounded: { borderRadius: radii.md },
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  titledFallback: { justifyContent: 'space-between', padding: spacing.sm },
  title: { color: mediaColors.text, fontSize: 13, lineHeight: 17 },
});

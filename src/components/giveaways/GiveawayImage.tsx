import { LinearGradient } from 'expo-linear-gradient';
import Gift from 'lucide-react-native/icons/gift';
import { type ImageStyle, StyleSheet } from 'react-native';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import type { GiveawayOutput } from '../../services/api/generated';
import { brandColors, mediaColors } from '../../theme';
import { getArtistGradient } from '../../theme/artistColors';
import { RemoteImage } from '../ui/RemoteImage';

interface GiveawayImageProps {
  giveaway: GiveawayOutput;
  iconSize: number;
  style: ImageStyle;
}

/** The prize's picture, or a gift on the artist's colours. */
export function GiveawayImage({ giveaway, iconSize, style }: GiveawayImageProps) {
  const { url, onError } = useImageFallback(giveaway.imageUrl);
  const artist = useArtists(giveaway.artistId ? [giveaway.artistId] : []).at(0);
  if (url) return <RemoteImage url={url} onError={onError} style={style} />;

  return (
    <LinearGradient
      aria-hidden
      colors={artist ? getArtistGradient(artist) : brandColors.iconTileGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.fallback, style]}
    >
      <Gift size={iconSize} color={mediaColors.text} strokeWidth={1.5} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fallback: { alignItems: 'center', justifyContent: 'center' },
});

import { LinearGradient } from 'expo-linear-gradient';
import Gift from 'lucide-react-native/icons/gift';
import { type ImageStyle, StyleSheet } from 'react-native';
import { useArtistGradient } from '../../hooks/catalog/useArtistGradient';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import type { GiveawayOutput } from '../../services/api/generated';
import { mediaColors } from '../../theme';
import { RemoteImage } from '../ui/RemoteImage';

interface GiveawayImageProps {
  giveaway: GiveawayOutput;
  iconSize: number;
  style: ImageStyle;
}

/** The prize's image, or a gift icon on the artist's colours. */
export function GiveawayImage({ giveaway, iconSize, style }: GiveawayImageProps) {
  const { url, onError } = useImageFallback(giveaway.imageUrl);
  const gradient = useArtistGradient(giveaway.artistId ?? undefined);
  if (url) return <RemoteImage url={url} onError={onError} style={style} />;

  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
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

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useImageFallback } from '../../hooks/content/useImageFallback';
import type { ArtistSummary } from '../../services/api/generated';
import { mediaColors, radii } from '../../theme';
import { getArtistGradient } from '../../theme/artistColors';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';

const MINIMUM_SIZE_WITH_INITIAL = 24;

interface ArtistAvatarProps {
  artist: Pick<ArtistSummary, 'name' | 'imageUrl' | 'primaryColor' | 'secondaryColor'>;
  size?: number;
}

export function ArtistAvatar({ artist, size = 40 }: ArtistAvatarProps) {
  const { url, onError } = useImageFallback(artist.imageUrl);
  const shape = { width: size, height: size, borderRadius: radii.pill };

  if (url) return <RemoteImage url={url} onError={onError} style={shape} />;
  return (
    <LinearGradient
      aria-hidden
      colors={getArtistGradient(artist)}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      locations={[0, 0.62]}
      style={[styles.circle, shape]}
    >
      {size >= MINIMUM_SIZE_WITH_INITIAL && (
        <Text
          variant="title"
          allowFontScaling={false}
          style={[styles.initial, { fontSize: size * 0.42, lineHeight: size * 0.56 }]}
        >
          {artist.name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase()}
        </Text>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  initial: { color: mediaColors.text },
});

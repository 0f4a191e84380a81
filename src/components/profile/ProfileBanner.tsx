import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import type { ProfileOutput } from '../../services/api/generated';
import { brandColors, fonts, mediaColors } from '../../theme';
import { RemoteImage } from '../ui/RemoteImage';
import { Text } from '../ui/Text';

/** The banner's height below the status bar. */
export const BANNER_HEIGHT = 128;

function ArtistGradient({ artistIds }: { artistIds: string[] }) {
  const artists = useArtists(artistIds.slice(0, 3));
  const [firstColor = brandColors.espresso, ...otherColors] = artists.map(
    artist => artist.secondaryColor,
  );

  return (
    <LinearGradient
      colors={[artists[0]?.primaryColor ?? brandColors.star, firstColor, ...otherColors]}
      start={{ x: 0, y: 0.1 }}
      end={{ x: 1, y: 0.9 }}
      style={StyleSheet.absoluteFill}
    >
      <Text aria-hidden allowFontScaling={false} numberOfLines={1} style={styles.watermark}>
        {artists.map(artist => artist.koreanName).join(' ')}
      </Text>
    </LinearGradient>
  );
}

/** The fan's latest post image, or the colours of their artists. */
export function ProfileBanner({ profile }: { profile: ProfileOutput }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.banner, { height: insets.top + BANNER_HEIGHT }]}>
      {profile.bannerUrl ? (
        <RemoteImage
          url={profile.bannerUrl}
          // Faces are usually in the upper part of a portrait photo.
          contentPosition={{ top: '25%', left: '50%' }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ArtistGradient artistIds={profile.followedArtistIds} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden' },
  watermark: {
    position: 'absolute',
    left: 124,
    bottom: 0,
    width: 1200,
    fontFamily: fonts.bold,
    fontWeight: 'bold',
    fontSize: 56,
    lineHeight: 72,
    color: mediaColors.watermark,
  },
});

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ArtistSummary } from '../../services/api/generated';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { Pressable } from '../ui/Pressable';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const AVATAR_SIZE = 68;

export function HotArtistCarousel({ artists }: { artists: ArtistSummary[] }) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {artists.map((artist, index) => (
        <Pressable
          key={artist.id}
          role="link"
          aria-label={`Number ${index + 1}, ${artist.name}`}
          onPress={() => navigation.navigate('Artist', { artistId: artist.id })}
          style={styles.artist}
        >
          <View>
            <ArtistAvatar artist={artist} size={AVATAR_SIZE} />
            <View style={styles.rank}>
              <Text variant="smallStrong" color="onPrimary" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
          </View>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {artist.name}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

export function HotArtistsSkeleton() {
  const styles = useStyles();

  return (
    <Skeleton style={[styles.row, styles.skeleton]}>
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={styles.artist}>
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
          <SkeletonBlock width={52} height={18} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 2, paddingHorizontal: spacing.md },
  skeleton: { overflow: 'hidden', marginHorizontal: -spacing.lg },
  artist: { width: 80, alignItems: 'center', gap: spacing.xs },
  rank: {
    position: 'absolute',
    left: -2,
    bottom: -2,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));

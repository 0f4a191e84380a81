import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';
import { useArtistFollows } from '../../hooks/account/useArtistFollow';
import { useFollowedArtistIds } from '../../hooks/account/useFollowedArtistIds';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { getArtistTint } from '../../theme/artistColors';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const CHIP_HEIGHT = 36;

/** The followed artists, newest first. A press unfollows one. */
export function FollowedArtistChips() {
  const isLoading = useFollowedArtistIds() === undefined;
  const { artistIds, disabled, toggleArtist } = useArtistFollows();
  const artists = useArtists([...artistIds].reverse());

  if (isLoading) {
    return (
      <Skeleton style={styles.row}>
        <SkeletonBlock width={110} height={CHIP_HEIGHT} radius={radii.pill} />
        <SkeletonBlock width={90} height={CHIP_HEIGHT} radius={radii.pill} />
      </Skeleton>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {artistIds.length === 0 && <Text color="textMuted">Tap an artist to fill your feed.</Text>}
      {artists.map(artist => (
        <Pressable
          key={artist.id}
          aria-label={`Unfollow ${artist.name}`}
          disabled={disabled}
          hitSlop={spacing.xs}
          onPress={() => toggleArtist(artist.id)}
          style={[styles.chip, { backgroundColor: getArtistTint(artist) }]}
        >
          <ArtistAvatar artist={artist} size={26} />
          <Text variant="labelStrong">{artist.name}</Text>
          <Icon icon={X} size={15} />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: {
    minHeight: TOUCH_TARGET_SIZE + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 5,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
});

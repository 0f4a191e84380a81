import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useArtistFollow } from '../../hooks/account/useArtistFollow';
import type { ArtistSummary } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { IconButton } from '../ui/IconButton';
import { RANKED_IMAGE_SIZE, RankedRow } from './RankedRow';

export function HotArtistRow({ artist, rank }: { artist: ArtistSummary; rank: number }) {
  const navigation = useNavigation();
  const { isFollowing, disabled, toggleFollow } = useArtistFollow(artist.id);

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <RankedRow
          rank={rank}
          image={<ArtistAvatar artist={artist} size={RANKED_IMAGE_SIZE} />}
          title={artist.name}
          detail={[artist.koreanName, artist.fandomName].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Artist', { artistId: artist.id })}
        />
      </View>
      <IconButton
        role="switch"
        aria-checked={isFollowing}
        label={`Follow ${artist.name}`}
        icon={isFollowing ? Check : Plus}
        iconSize={20}
        variant={isFollowing ? 'primary' : 'outline'}
        disabled={disabled}
        onPress={toggleFollow}
        style={styles.followButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  link: { flex: 1 },
  followButton: { borderRadius: radii.pill },
});

import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import type { ArtistDetail } from '../../services/api/generated';
import { spacing } from '../../theme';
import { formatQuantity } from '../../utils/numbers';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { ArtistChips } from '../catalog/ArtistChips';
import { ArtistFeedControlButton } from '../feedControls/ArtistFeedControlButton';
import { StageArtwork } from '../music/Artwork';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ArtistFollowButton } from './ArtistFollowButton';
import { ArtistMembers } from './ArtistMembers';

/** The height of the image between the status bar and the card. */
export const BANNER_HEIGHT = 136;
const BANNER_OVERLAP = 56;

export function ArtistHero({ artist }: { artist: ArtistDetail }) {
  const { colors, isDark } = useTheme();
  const cardTop = useSafeAreaInsets().top + BANNER_HEIGHT;
  const details = [
    artist.koreanName,
    artist.fandomName,
    artist.followerCount > 0 && formatQuantity(artist.followerCount, 'fan'),
  ];

  return (
    <View style={{ paddingTop: cardTop }}>
      <View style={[styles.banner, { height: cardTop + BANNER_OVERLAP }]}>
        <StageArtwork url={artist.bannerUrl} artistId={artist.id} style={StyleSheet.absoluteFill} />
        {/* Into a light background, the fade would turn a dark image grey. */}
        {isDark && (
          <LinearGradient
            colors={[`${colors.background}00`, colors.background]}
            style={styles.fade}
          />
        )}
      </View>
      <Card style={styles.card}>
        <View style={styles.row}>
          <ArtistAvatar artist={artist} size={60} />
          <View style={styles.flexible}>
            <Text role="heading" variant="title">
              {artist.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
        {artist.type === 'entertainment' && (
          <Text variant="caption" color="textMuted">
            K-dramas, actors, and every artist who doesn’t have a page yet.
          </Text>
        )}
        {artist.type === 'group' && <ArtistMembers artist={artist} />}
        <ArtistChips artistIds={artist.groupIds} />
        <View style={styles.row}>
          <ArtistFollowButton artist={artist} style={styles.flexible} />
          <ArtistFeedControlButton artist={artist} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 0,
    // Cancels the list's side padding.
    left: -spacing.lg,
    right: -spacing.lg,
    justifyContent: 'flex-end',
  },
  fade: { height: BANNER_OVERLAP },
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
});

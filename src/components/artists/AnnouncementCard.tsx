import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet, View } from 'react-native';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import { useIsTextEnlarged } from '../../hooks/useTextBreakpoints';
import type { AnnouncementOutput } from '../../services/api/generated';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme';
import { getArtistTint } from '../../theme/artistColors';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { HashtagText } from '../content/HashtagText';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface AnnouncementCardProps {
  announcement: AnnouncementOutput;
  /** A preview is truncated and has no hashtag links, because its parent is a link. */
  isPreview?: boolean;
}

export function AnnouncementCard({ announcement, isPreview }: AnnouncementCardProps) {
  const [artist] = useArtists([announcement.artistId]);
  const isTextEnlarged = useIsTextEnlarged();

  if (!artist) return null;
  return (
    <View style={[styles.card, { backgroundColor: getArtistTint(artist) }]}>
      {!isTextEnlarged && <ArtistAvatar artist={artist} />}
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="subheading" numberOfLines={1} style={styles.text}>
            {artist.name}
          </Text>
          <Icon icon={Pin} size={13} />
          <Text variant="overline" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Pinned
          </Text>
        </View>
        {isPreview ? (
          <Text numberOfLines={3}>{announcement.text}</Text>
        ) : (
          <HashtagText text={announcement.text} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.xl,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});

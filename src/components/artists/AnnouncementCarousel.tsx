import { useNavigation } from '@react-navigation/native';
import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { usePinnedAnnouncements } from '../../hooks/artists/usePinnedAnnouncements';
import { useArtists } from '../../hooks/catalog/useArtistCatalog';
import type { AnnouncementOutput } from '../../services/api/generated';
import { radii, spacing } from '../../theme';
import { getArtistTint } from '../../theme/artistColors';
import { ArtistAvatar } from '../catalog/ArtistAvatar';
import { HashtagText } from '../content/HashtagText';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** The part of the next card that shows, to invite a swipe. */
const PEEK_WIDTH = 24;

interface AnnouncementCardProps {
  announcement: AnnouncementOutput;
  /** A preview is cut short and has no links, because the whole card is one. */
  isPreview?: boolean;
}

export function AnnouncementCard({ announcement, isPreview }: AnnouncementCardProps) {
  const [artist] = useArtists([announcement.artistId]);

  if (!artist) return null;
  return (
    <View style={[styles.card, { backgroundColor: getArtistTint(artist) }]}>
      <ArtistAvatar artist={artist} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant="subheading" numberOfLines={1} style={styles.text}>
            {artist.name}
          </Text>
          <Icon icon={Pin} size={13} />
          <Text variant="overline">Pinned</Text>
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

/** Renders nothing while no announcement is pinned. */
export function AnnouncementCarousel() {
  const navigation = useNavigation();
  const { items, loadNextPage } = usePinnedAnnouncements();
  const { width } = useWindowDimensions();
  const cardWidth = width - 2 * spacing.lg - (items.length > 1 ? PEEK_WIDTH : 0);

  if (items.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      onMomentumScrollEnd={loadNextPage}
      contentContainerStyle={styles.cards}
    >
      {items.map(announcement => (
        <Pressable
          key={announcement.id}
          role="link"
          onPress={() => navigation.navigate('Artist', { artistId: announcement.artistId })}
          style={{ width: cardWidth }}
        >
          <AnnouncementCard announcement={announcement} isPreview />
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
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

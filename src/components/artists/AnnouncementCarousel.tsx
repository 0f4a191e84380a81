import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { AnnouncementOutput } from '../../services/api/generated';
import { spacing } from '../../theme';
import { Pressable } from '../ui/Pressable';
import { AnnouncementCard } from './AnnouncementCard';

const NEXT_CARD_VISIBLE_WIDTH = 24;

/** Renders nothing while no announcement is pinned. */
export function AnnouncementCarousel({ query }: { query: PagedQuery<AnnouncementOutput> }) {
  const navigation = useNavigation();
  const { items, loadNextPage } = query;
  const { width } = useWindowDimensions();
  const cardWidth = width - 2 * spacing.lg - (items.length > 1 ? NEXT_CARD_VISIBLE_WIDTH : 0);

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
});

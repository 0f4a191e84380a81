import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { StyleSheet, View } from 'react-native';
import { useFeatured } from '../../hooks/discover/useFeatured';
import { spacing } from '../../theme';
import { ArticleCarousel, ArticleCarouselSkeleton } from '../articles/ArticleCarousel';
import { ArticleListItem } from '../articles/ArticleListItem';
import { GiveawayCard } from '../giveaways/GiveawayCard';
import { GiveawayCardsSkeleton } from '../giveaways/GiveawaySkeletons';
import type { TabScrollProps } from '../shell/TabScreen';
import { Card } from '../ui/Card';
import { PagedList } from '../ui/PagedList';
import { QueryView } from '../ui/QueryView';
import { SectionTitle } from '../ui/SectionTitle';
import { StatusMessage } from '../ui/StatusMessage';

interface FeaturedListProps extends TabScrollProps {
  onShowTrending: () => void;
}

export function FeaturedList({ onShowTrending, ...scrollProps }: FeaturedListProps) {
  const navigation = useNavigation();
  const { carouselArticles, olderArticles, giveaways } = useFeatured();
  const areArticlesUnavailable = ['failed', 'offline'].includes(olderArticles.status);

  const noGiveaways = (
    <Card isPadded={false}>
      <StatusMessage
        icon={Gift}
        title="The next one is on its way"
        message="We give away signed albums every week. Check back soon."
        action={{ label: 'See what’s trending', variant: 'outline', onPress: onShowTrending }}
      />
    </Card>
  );

  const header = (
    <>
      {olderArticles.status === 'loading' && <ArticleCarouselSkeleton />}
      {carouselArticles.length > 0 && <ArticleCarousel articles={carouselArticles} />}
      <SectionTitle
        title="Giveaways"
        action={{ label: 'Past winners', onPress: () => navigation.navigate('PastWinners') }}
        style={styles.sectionTitle}
      />
      <View style={styles.cards}>
        <QueryView
          query={giveaways}
          skeleton={<GiveawayCardsSkeleton cardCount={1} />}
          failureTitle="Couldn’t load giveaways"
          statusStyle={null}
        >
          {items =>
            items.length > 0
              ? items.map(giveaway => <GiveawayCard key={giveaway.id} giveaway={giveaway} />)
              : noGiveaways
          }
        </QueryView>
      </View>
      {olderArticles.items.length > 0 && (
        <SectionTitle title="More stories" style={styles.sectionTitle} />
      )}
    </>
  );

  return (
    <PagedList
      {...scrollProps}
      query={olderArticles}
      // With neither articles nor giveaways, the list's own Retry card reloads both.
      header={areArticlesUnavailable && !giveaways.data ? null : header}
      renderItem={({ item }) => <ArticleListItem article={item} />}
      rowGap={spacing.md}
      skeleton={null}
      failureTitle="Couldn’t load stories"
      emptyState={null}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: spacing.md },
  cards: { gap: spacing.md },
});

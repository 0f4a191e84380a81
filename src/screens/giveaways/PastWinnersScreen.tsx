import Trophy from 'lucide-react-native/icons/trophy';
import { ThumbnailCardsSkeleton } from '../../components/discover/ThumbnailCardsSkeleton';
import { GiveawayCard } from '../../components/giveaways/GiveawayCard';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listGiveawaysInfiniteOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function PastWinnersScreen({ navigation }: ScreenProps<'PastWinners'>) {
  const giveaways = usePagedQuery(listGiveawaysInfiniteOptions({ query: { status: 'drawn' } }));

  return (
    <Screen title="Past winners">
      <PagedList
        query={giveaways}
        renderItem={({ item }) => <GiveawayCard giveaway={item} />}
        rowGap={spacing.md}
        skeleton={<ThumbnailCardsSkeleton />}
        emptyState={
          <StatusMessage
            icon={Trophy}
            title="No winners yet"
            message="The first draw is still to come. It could be you."
            action={{ label: 'Back to giveaways', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

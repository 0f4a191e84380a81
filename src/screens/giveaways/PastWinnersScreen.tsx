import Trophy from 'lucide-react-native/icons/trophy';
import { GiveawayCard } from '../../components/giveaways/GiveawayCard';
import { GiveawayCardsSkeleton } from '../../components/giveaways/GiveawaySkeletons';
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
        skeleton={<GiveawayCardsSkeleton cardCount={4} />}
        failureTitle="Couldn’t load winners"
        emptyState={
          <StatusMessage
            icon={Trophy}
            title="No winners yet"
            message="The first one could be you."
            action={{ label: 'Back to giveaways', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}

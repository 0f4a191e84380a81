import Hourglass from 'lucide-react-native/icons/hourglass';
import { ShareLinkButton } from '../../components/engagement/ShareLinkButton';
import { DrawCommitments } from '../../components/giveaways/DrawCommitments';
import { EnterButton } from '../../components/giveaways/EnterButton';
import { GiveawayRules } from '../../components/giveaways/GiveawayRules';
import { GiveawayDetailSkeleton } from '../../components/giveaways/GiveawaySkeletons';
import { GiveawaySummary } from '../../components/giveaways/GiveawaySummary';
import { OwnTicketCard } from '../../components/giveaways/OwnTicketCard';
import { WinnerList } from '../../components/giveaways/WinnerList';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { useGiveaway } from '../../hooks/giveaways/useGiveaway';
import { useNow } from '../../hooks/useNow';
import type { GiveawayOutput } from '../../services/api/generated';
import { getGiveawayStatus } from '../../services/giveaways/presentation';
import type { ScreenProps } from '../../types/navigation';

function GiveawayContent({ giveaway }: { giveaway: GiveawayOutput }) {
  const now = useNow();
  const status = getGiveawayStatus(giveaway, now);

  return (
    <>
      <ScreenScrollView>
        {giveaway.ownTicket !== null && <OwnTicketCard giveaway={giveaway} />}
        <GiveawaySummary giveaway={giveaway} now={now} />
        {status === 'closed' && (
          <ListGroup>
            <ListRow
              icon={Hourglass}
              label="Entries are closed"
              description="The winners will appear here after the draw."
            />
          </ListGroup>
        )}
        {status === 'drawn' && <WinnerList giveaway={giveaway} />}
        <DrawCommitments giveaway={giveaway} />
        <GiveawayRules rules={giveaway.rules} />
      </ScreenScrollView>
      {status === 'open' && (
        <ScreenFooter>
          <EnterButton giveaway={giveaway} size="large" />
        </ScreenFooter>
      )}
    </>
  );
}

export function GiveawayDetailScreen({ route }: ScreenProps<'GiveawayDetail'>) {
  const { giveawayId } = route.params;
  const query = useGiveaway(giveawayId);

  return (
    <Screen
      title="Giveaway"
      actions={
        query.data && (
          <ShareLinkButton
            label="Share"
            title={query.data.title}
            path={`giveaways/${giveawayId}`}
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={<GiveawayDetailSkeleton />}
        failureTitle="Couldn’t load this giveaway"
      >
        {giveaway => <GiveawayContent giveaway={giveaway} />}
      </QueryView>
    </Screen>
  );
}

import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentCardsSkeleton } from '../../components/content/ContentCardsSkeleton';
import { ShareLinkButton } from '../../components/engagement/ShareLinkButton';
import { DrawCommitments } from '../../components/giveaways/DrawCommitments';
import { EnterButton } from '../../components/giveaways/EnterButton';
import { GiveawayRules } from '../../components/giveaways/GiveawayRules';
import { GiveawaySummary } from '../../components/giveaways/GiveawaySummary';
import { OwnTicketCard } from '../../components/giveaways/OwnTicketCard';
import { WinnerList } from '../../components/giveaways/WinnerList';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { createThemedStyles } from '../../context/ThemeContext';
import { useGiveaway } from '../../hooks/giveaways/useGiveaway';
import { useNow } from '../../hooks/useNow';
import type { GiveawayOutput } from '../../services/api/generated';
import { getGiveawayStatus } from '../../services/giveaways/presentation';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

function GiveawayContent({ giveaway }: { giveaway: GiveawayOutput }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const status = getGiveawayStatus(giveaway, now);
  const ticket = giveaway.ownTicket !== null && <OwnTicketCard giveaway={giveaway} />;

  return (
    <>
      <ScreenScrollView>
        {status === 'drawn' && ticket}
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
        {status === 'drawn' ? <WinnerList giveaway={giveaway} /> : ticket}
        <DrawCommitments giveaway={giveaway} />
        <GiveawayRules rules={giveaway.rules} />
      </ScreenScrollView>
      {status === 'open' && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          <EnterButton giveaway={giveaway} size="large" />
        </View>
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
      <QueryView query={query} skeleton={<ContentCardsSkeleton cardCount={1} />}>
        {giveaway => <GiveawayContent giveaway={giveaway} />}
      </QueryView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

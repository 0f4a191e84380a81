import { StyleSheet } from 'react-native';
import type { DrawnTicketOutput, GiveawayOutput } from '../../services/api/generated';
import { formatUserName } from '../../utils/userNames';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';

interface DrawnOrderListProps {
  giveaway: GiveawayOutput;
  ownRank: number | null;
}

function describeOutcome({ outcome, user }: DrawnTicketOutput): string {
  return {
    won: `Won by ${formatUserName(user)}`,
    expired: 'Won, but didn’t claim in time, so the prize moved down',
    excluded: 'Skipped: the account was deleted or not eligible',
  }[outcome];
}

/** The tickets that the draw reached, followed by the viewer's own. */
export function DrawnOrderList({ giveaway, ownRank }: DrawnOrderListProps) {
  const { drawnTickets, ownTicket } = giveaway;
  const rows = drawnTickets.map((drawn, index) => ({
    rank: index + 1,
    ticket: drawn.ticket,
    description: describeOutcome(drawn),
  }));
  if (ownTicket && ownRank !== null && ownRank > rows.length) {
    rows.push({ rank: ownRank, ticket: ownTicket, description: 'In line for an unclaimed prize' });
  }
  if (rows.length === 0) return null;

  return (
    <ListGroup title="The drawn order">
      {rows.map(({ rank, ticket, description }) => (
        <ListRow
          key={rank}
          leading={
            <Text variant="heading" color="link" align="center" style={styles.rank}>
              {rank.toLocaleString('en-US')}
            </Text>
          }
          label={ticket}
          description={description}
          accessory={ticket === ownTicket && <StatusTag label="Yours" color="link" />}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 24 },
});

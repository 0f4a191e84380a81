import { useOpenProfile } from '../../hooks/profile/useOpenProfile';
import type { GiveawayOutput } from '../../services/api/generated';
import { getWinningTickets } from '../../services/giveaways/presentation';
import { formatUserName } from '../../utils/userNames';
import { Avatar } from '../ui/Avatar';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function WinnerList({ giveaway }: { giveaway: GiveawayOutput }) {
  const openProfile = useOpenProfile();
  const winners = getWinningTickets(giveaway);

  return (
    <ListGroup title="Winners">
      {winners.length === 0 && (
        <ListRow label="No winner this time" description="No ticket was left to take the prize." />
      )}
      {winners.map(({ ticket, user }) => (
        <ListRow
          key={ticket}
          leading={<Avatar user={user} />}
          label={formatUserName(user)}
          description={`Ticket ${ticket}`}
          onPress={user && !user.deleted ? () => openProfile(user.id) : undefined}
        />
      ))}
    </ListGroup>
  );
}

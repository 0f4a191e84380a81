import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { GiveawayOutput } from '../../services/api/generated';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { DrawStep } from './DrawStep';

/** What the giveaway has published so far to make its draw verifiable. */
export function DrawCommitments({ giveaway }: { giveaway: GiveawayOutput }) {
  const navigation = useNavigation();

  if (giveaway.status === 'drawn') {
    return (
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          label="Verify this draw"
          description="Don’t take our word for it. Rerun it on your phone."
          onPress={() => navigation.navigate('DrawVerification', { giveawayId: giveaway.id })}
        />
      </ListGroup>
    );
  }

  return (
    <ListGroup title="A draw you can check">
      <DrawStep
        state="done"
        title="A secret number is sealed"
        message="It will shuffle the tickets. This fingerprint of it proves that we can’t swap it later."
        evidence={giveaway.seedHash}
      />
      <DrawStep
        state={giveaway.ticketListHash ? 'done' : 'upcoming'}
        title="The ticket list locks at closing"
        message="We publish every ticket, without names, and the list’s fingerprint."
        evidence={giveaway.ticketListHash}
      />
      <DrawStep
        state="upcoming"
        title="The secret is revealed at the draw"
        message="Your phone can then rerun the shuffle and check the winners."
      />
    </ListGroup>
  );
}

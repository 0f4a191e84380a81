import type { GiveawayOutput } from '../../services/api/generated';
import type { DrawVerification } from '../../services/giveaways/drawVerification';
import { formatExactQuantity } from '../../services/giveaways/presentation';
import { ListGroup } from '../ui/ListGroup';
import { DrawStep } from './DrawStep';

interface DrawChecksProps {
  giveaway: GiveawayOutput;
  verification: DrawVerification;
}

export function DrawChecks({ giveaway, verification }: DrawChecksProps) {
  const ticketCount = formatExactQuantity(giveaway.entryCount, 'ticket');
  const ownTicketRemark = verification.ownRank === null ? '' : ', including yours';
  const checks = [
    {
      isValid: verification.isSeedValid,
      title: 'Is it the same secret number?',
      success: 'Yes. It matches the fingerprint that was sealed before anyone entered.',
      failure: 'No. It doesn’t match the fingerprint that was sealed at opening.',
      evidence: giveaway.seed,
    },
    {
      isValid: verification.isTicketListValid,
      title: 'Are they the same tickets?',
      success: `Yes. The list that locked at closing has ${ticketCount}${ownTicketRemark}.`,
      failure: 'No. A ticket was added, changed or left out.',
      evidence: giveaway.ticketListHash,
    },
    {
      isValid: verification.isResultValid,
      title: 'Do the same tickets win?',
      success: 'Yes. Your phone shuffled the tickets with the secret and got the same order.',
      failure: 'No. Your phone shuffled the tickets with the secret and got other winners.',
    },
  ];

  return (
    <ListGroup title="What your phone checked">
      {checks.map(({ isValid, success, failure, ...step }) => (
        <DrawStep
          key={step.title}
          {...step}
          state={isValid ? 'done' : 'failed'}
          message={isValid ? success : failure}
        />
      ))}
    </ListGroup>
  );
}

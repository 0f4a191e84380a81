import {
  useCreateRecommendation,
  useRecommendationRecipients,
} from '../../hooks/engagement/useRecommendations';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RecommendationRecipient, TargetInput } from '../../services/api/generated';
import { Avatar } from '../ui/Avatar';
import { RecipientRow } from './RecipientRow';
import { RECIPIENT_AVATAR_SIZE, RecipientTile } from './RecipientTile';

const EMPTY_TEXTS = {
  loaded: 'Fans you follow appear here once they follow you back.',
  offline: 'Reconnect to recommend this to your mutuals.',
  failed: 'Couldn’t load your mutuals.',
};

interface RecommendationTileProps {
  recipient: RecommendationRecipient;
  reference: TargetInput;
}

function RecommendationTile({ recipient, reference }: RecommendationTileProps) {
  const isOnline = useIsOnline();
  const createRecommendation = useCreateRecommendation();
  const { user } = recipient;
  const isSent = recipient.isRecommended || createRecommendation.isPending;

  return (
    <RecipientTile
      aria-label={`${isSent ? 'Recommended' : 'Recommend'} to @${user.handle}`}
      name={`@${user.handle}`}
      avatar={<Avatar user={user} size={RECIPIENT_AVATAR_SIZE} />}
      isSent={isSent}
      disabled={!isOnline}
      onSend={() => createRecommendation.mutate({ body: { ...reference, recipientId: user.id } })}
    />
  );
}

/** The share sheet's row of mutual follows. A tap sends that fan a recommendation. */
export function RecommendationRow({ reference }: { reference: TargetInput }) {
  const recipients = useRecommendationRecipients(reference);

  return (
    <RecipientRow
      query={recipients}
      emptyTexts={EMPTY_TEXTS}
      renderTile={recipient => <RecommendationTile recipient={recipient} reference={reference} />}
    />
  );
}

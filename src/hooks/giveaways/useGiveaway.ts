import { useQuery } from '@tanstack/react-query';
import type { GiveawayOutput } from '../../services/api/generated';
import { getGiveawayOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { findCachedEntity, matchEntity, updateCachedEntity } from '../../services/api/queryCache';

const POLL_INTERVAL_MS = 30_000;

function matchGiveaway(giveawayId: string) {
  return matchEntity<GiveawayOutput>(giveawayId, 'winnerCount');
}

export function storeGiveaway(giveaway: GiveawayOutput): void {
  updateCachedEntity(matchGiveaway(giveaway.id), cached => ({ ...cached, ...giveaway }));
}

/** One giveaway, polled until its draw. A list's copy shows at once, also offline. */
export function useGiveaway(giveawayId: string) {
  return useQuery({
    ...getGiveawayOptions({ path: { id: giveawayId } }),
    initialData: () => findCachedEntity(matchGiveaway(giveawayId)),
    initialDataUpdatedAt: 0,
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status !== 'drawn' && POLL_INTERVAL_MS,
  });
}

import { useQuery } from '@tanstack/react-query';
import { getGiveaway, getGiveawayTickets } from '../../services/api/generated';
import { getGiveawayTicketsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { verifyDraw } from '../../services/giveaways/drawVerification';
import { getEntryReceipt } from '../../stores/entryReceiptStore';

/** Downloads a draw's public record and recomputes it, anew on each visit. */
export function useDrawVerification(giveawayId: string) {
  const path = { id: giveawayId };

  return useQuery({
    queryKey: [...getGiveawayTicketsQueryKey({ path }), 'verification'],
    async queryFn({ signal }) {
      const request = { path, signal, throwOnError: true } as const;
      const [{ data: giveaway }, { data: ticketList }] = await Promise.all([
        getGiveaway(request),
        getGiveawayTickets(request),
      ]);
      const receipt = giveaway.ownTicket === null ? undefined : getEntryReceipt(giveawayId);
      return { giveaway, verification: await verifyDraw(giveaway, ticketList.tickets, receipt) };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

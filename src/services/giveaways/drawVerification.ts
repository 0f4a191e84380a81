import type { GiveawayOutput } from '../api/generated';
import { hashSeed, hashTicketList, rankTickets } from './drawFormat';
import { getWinningTickets } from './presentation';

/** What the phone saved when the fan entered, which the server cannot change afterwards. */
export interface EntryReceipt {
  seedHash: string | null;
  ownTicket: string | null;
}

export interface DrawVerification {
  isValid: boolean;
  isSeedValid: boolean;
  isTicketListValid: boolean;
  isResultValid: boolean;
  /** The position of the fan's ticket in the drawn order, from 1. Null when it is not listed. */
  ownRank: number | null;
}

/** The result must be the start of the drawn order, and end only when prizes or tickets run out. */
function matchesDrawnOrder(giveaway: GiveawayOutput, drawnOrder: string[]): boolean {
  const { drawnTickets, winnerCount } = giveaway;
  const wonCount = getWinningTickets(giveaway).length;
  const skippedCount = drawnTickets.length - wonCount;
  return (
    drawnTickets.every(({ ticket }, index) => ticket === drawnOrder[index]) &&
    wonCount === Math.min(winnerCount, drawnOrder.length - skippedCount)
  );
}

/** Recomputes a drawn giveaway from its seed and its published tickets. */
export async function verifyDraw(
  giveaway: GiveawayOutput,
  tickets: string[],
  { seedHash, ownTicket }: EntryReceipt = giveaway,
): Promise<DrawVerification> {
  const seed = giveaway.seed ?? '';
  const drawnOrder = await rankTickets(tickets, seed);
  const ownIndex = drawnOrder.findIndex(ticket => ticket === ownTicket);

  const isSeedValid = hashSeed(seed) === seedHash;
  const isTicketListValid =
    hashTicketList(tickets) === giveaway.ticketListHash &&
    tickets.length === giveaway.entryCount &&
    new Set(tickets).size === tickets.length &&
    (ownTicket === null || ownIndex >= 0);
  const isResultValid = matchesDrawnOrder(giveaway, drawnOrder);

  return {
    isValid: isSeedValid && isTicketListValid && isResultValid,
    isSeedValid,
    isTicketListValid,
    isResultValid,
    ownRank: ownIndex >= 0 ? ownIndex + 1 : null,
  };
}

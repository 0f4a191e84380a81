// The public format of a draw, which docs/giveaways.md specifies and the server implements too.
import { hmac } from '@noble/hashes/hmac';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';

const TICKETS_PER_BATCH = 200;

export function hashSeed(seed: string): string {
  return bytesToHex(sha256(seed));
}

export function hashTicketList(tickets: string[]): string {
  const lines = [...tickets].sort().map(ticket => `${ticket}\n`);
  return bytesToHex(sha256(lines.join('')));
}

/** Sorts tickets into the drawn order. It yields between batches, so touches are still handled. */
export async function rankTickets(tickets: string[], seed: string): Promise<string[]> {
  const keyedHmac = hmac.create(sha256, `${seed}:${hashTicketList(tickets)}`);
  const scoredTickets: { ticket: string; score: string }[] = [];
  for (const ticket of tickets) {
    scoredTickets.push({ ticket, score: bytesToHex(keyedHmac.clone().update(ticket).digest()) });
    if (scoredTickets.length % TICKETS_PER_BATCH === 0) {
      await new Promise(resolve => setTimeout(resolve, 0));
    }
  }
  return scoredTickets
    .sort((first, second) => (first.score < second.score ? -1 : 1))
    .map(({ ticket }) => ticket);
}

// The public format of a draw, which docs/giveaways.md specifies and the server implements too.
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const TICKETS_PER_BATCH = 200;

export function hashSeed(seed: string): string {
  return bytesToHex(sha256(utf8ToBytes(seed)));
}

export function hashTicketList(tickets: string[]): string {
  const lines = [...tickets].sort().map(ticket => `${ticket}\n`);
  return bytesToHex(sha256(utf8ToBytes(lines.join(''))));
}

/** Sorts tickets into the drawn order. It yields between batches, so touches are still handled. */
export async function rankTickets(tickets: string[], seed: string): Promise<string[]> {
  const keyedHmac = hmac.create(sha256, utf8ToBytes(`${seed}:${hashTicketList(tickets)}`));
  const scoredTickets: { ticket: string; score: string }[] = [];
  for (const ticket of tickets) {
    const score = bytesToHex(keyedHmac.clone().update(utf8ToBytes(ticket)).digest());
    scoredTickets.push({ ticket, score });
    if (scoredTickets.length % TICKETS_PER_BATCH === 0) {
      await new Promise(resolve => setTimeout(resolve, 0));
    }
  }
  return scoredTickets
    .sort((first, second) => (first.score < second.score ? -1 : 1))
    .map(({ ticket }) => ticket);
}

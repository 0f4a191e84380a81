import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isAfter } from 'date-fns/isAfter';
import type { DrawnTicketOutput, GiveawayOutput, GiveawayStatus } from '../api/generated';

/** Returns the status at now, since a cached giveaway can pass its closing time. */
export function getGiveawayStatus(giveaway: GiveawayOutput, now: Date): GiveawayStatus {
  return giveaway.status === 'open' && !isAfter(giveaway.endsAt, now) ? 'closed' : giveaway.status;
}

export function hasPrizeToClaim(giveaway: GiveawayOutput): boolean {
  return giveaway.ownAward?.status === 'pending';
}

export function getWinningTickets(giveaway: GiveawayOutput): DrawnTicketOutput[] {
  return giveaway.drawnTickets.filter(({ outcome }) => outcome === 'won');
}

/**
 * Selects from giveaways, which end latest first: prizes to claim, the open ones that end soonest,
 * and those that await their draw. The fallback is the latest drawn giveaway.
 */
export function selectFeaturedGiveaways(giveaways: GiveawayOutput[]): GiveawayOutput[] {
  const featured = [
    ...giveaways.filter(hasPrizeToClaim),
    ...giveaways.filter(({ status }) => status === 'open').reverse(),
    ...giveaways.filter(({ status }) => status === 'closed'),
  ];
  return featured.length > 0 ? featured : giveaways.slice(0, 1);
}

/** Formats the time until deadline as "2d 14h", "3h 20m" or "5m". */
export function formatTimeLeft(deadline: string, now: Date): string {
  const minutes = Math.max(differenceInMinutes(deadline, now), 1);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) return `${days}d ${hours % 24}h`;
  return hours > 0 ? `${hours}h ${minutes % 60}m` : `${minutes}m`;
}

/** Formats (4210, 'entry', 'entries') as "4,210 entries": a draw's counts are never rounded. */
export function formatExactQuantity(count: number, singular: string, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')}\u00A0${count === 1 ? singular : plural}`;
}

export function formatEntryCount({ entryCount }: GiveawayOutput): string {
  return formatExactQuantity(entryCount, 'entry', 'entries');
}

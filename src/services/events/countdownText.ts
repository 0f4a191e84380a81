import type { EventOutput } from '../api/generated';
import { getCountdown } from './eventTimes';

/** Formats "Out in 2d 3h 5m", without leading zero units. */
export function formatCountdown(event: EventOutput, now: Date): string {
  const countdown = getCountdown(event, now);
  if (!countdown) return event.startsAt ? 'Out now' : 'Out today';
  const { days, hours, minutes } = countdown;
  if (days > 0) return `Out in ${days}d ${hours}h ${minutes}m`;
  return hours > 0 ? `Out in ${hours}h ${minutes}m` : `Out in ${minutes}m`;
}

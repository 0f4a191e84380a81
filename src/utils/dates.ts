import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Formats a timestamp's age as "now", "24m", "5h" or "3d", and as a date after a week. */
export function formatAge(timestamp: string, now: Date = new Date()): string {
  const minutes = differenceInMinutes(now, timestamp);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'now';
  if (hours < 1) return `${minutes}m`;
  if (days < 1) return `${hours}h`;
  if (days < 7) return `${days}d`;
  return format(timestamp, isSameYear(timestamp, now) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatDateTime(timestamp: string): string {
  return format(timestamp, 'MMM d, yyyy · h:mm a');
}

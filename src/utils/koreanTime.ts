import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Korea has no daylight saving time.
const KST_OFFSET_MS = 9 * 60 * 60 * 1000;

export interface WallClock {
  /** yyyy-MM-dd */
  date: string;
  /** HH:mm */
  time: string;
}

export function convertToKst(timestamp: string): WallClock {
  const text = new Date(Date.parse(timestamp) + KST_OFFSET_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Returns a UTC timestamp. */
export function convertFromKst({ date, time }: WallClock): string {
  return new Date(`${date}T${time}:00+09:00`).toISOString();
}

export function formatKstDateTime(timestamp: string): string {
  const { date, time } = convertToKst(timestamp);
  return `${format(parseISO(date), 'MMM d')}, ${format(parseTime(time), 'h:mm a')} KST`;
}

/** Places HH:mm on a day without a daylight saving change, where every time exists. */
export function parseTime(time: string): Date {
  return parseISO(`2001-01-10T${time}`);
}

import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { convertToKst, formatKstDateTime } from '../../utils/koreanTime';

/** Formats yyyy-MM-dd, with its year unless that is the year of now. */
export function formatRecordDate(date: string, now: Date = new Date()): string {
  const day = parseISO(date);
  return format(day, isSameYear(day, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats timestamp in KST. Outside the year of now, the year replaces the time of day. */
export function formatRecordTime(timestamp: string, now: Date = new Date()): string {
  const { date } = convertToKst(timestamp);
  return isSameYear(parseISO(date), now)
    ? formatKstDateTime(timestamp)
    : formatRecordDate(date, now);
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { convertToKst, parseTime } from '../../utils/koreanTime';
import type { EventOutput } from '../api/generated';

const COUNTDOWN_DAY_COUNT = 7;

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** An all-day event starts at local midnight, so that it keeps its date in every time zone. */
export function getEventStart(event: EventOutput): Date {
  return parseISO(event.startsAt ?? event.date);
}

/** Formats "1:00 AM your time · 6:00 PM KST", and only the second part in Korea. */
export function formatEventTime(startsAt: string): string {
  const localTime = format(startsAt, 'h:mm a');
  const koreanTime = format(parseTime(convertToKst(startsAt).time), 'h:mm a');
  // No-break spaces keep the second part on one line.
  const koreanPart = `${koreanTime} KST`.replaceAll(' ', '\u00A0');
  return localTime === koreanTime ? koreanPart : `${localTime} your time · ${koreanPart}`;
}

/** Returns the first comeback of the coming week, or else one that came out today. */
export function findCountdownEvent(events: EventOutput[], now: Date): EventOutput | undefined {
  const comebacks = events.filter(event => {
    const dayCount = differenceInCalendarDays(getEventStart(event), now);
    return event.kind === 'comeback' && dayCount >= 0 && dayCount <= COUNTDOWN_DAY_COUNT;
  });
  return comebacks.find(event => getEventStart(event) > now) ?? comebacks[0];
}

/** Returns the time until the event, rounded up to a minute, or null once it has started. */
export function getCountdown(event: EventOutput, now: Date) {
  const minuteCount = Math.ceil((getEventStart(event).getTime() - now.getTime()) / 60_000);
  if (minuteCount <= 0) return null;
  return {
    days: Math.floor(minuteCount / (24 * 60)),
    hours: Math.floor(minuteCount / 60) % 24,
    minutes: minuteCount % 60,
  };
}

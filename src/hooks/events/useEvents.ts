import { useQuery } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { compareAsc } from 'date-fns/compareAsc';
import { endOfDay } from 'date-fns/endOfDay';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { startOfDay } from 'date-fns/startOfDay';
import { listEventsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { formatIsoDate, getEventStart } from '../../services/events/eventTimes';

/** The events of an inclusive range of local days, in order. Omit artistIds for all artists. */
export function useEvents(firstDay: Date, lastDay: Date, artistIds?: string[]) {
  const interval = { start: startOfDay(firstDay), end: endOfDay(lastDay) };

  return useQuery({
    ...listEventsOptions({
      query: {
        // The server's range is in Korean days, which differ from local ones by up to a day.
        from: formatIsoDate(addDays(firstDay, -1)),
        to: formatIsoDate(addDays(lastDay, 1)),
        artists: artistIds,
      },
    }),
    select: page =>
      // A query string cannot hold an empty list, so the server then answers for all artists.
      (artistIds?.length === 0 ? [] : page.items)
        .filter(event => isWithinInterval(getEventStart(event), interval))
        .sort((first, second) => compareAsc(getEventStart(first), getEventStart(second))),
  });
}

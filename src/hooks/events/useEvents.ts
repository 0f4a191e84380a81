import { useQuery } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { compareAsc } from 'date-fns/compareAsc';
import { endOfDay } from 'date-fns/endOfDay';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect } from 'react';
import { listEventsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { matchOperation } from '../../services/api/queryCache';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../../services/api/queryClient';
import { formatIsoDate, getEventStart } from '../../services/events/eventTimes';

const RETENTION_DAY_COUNT = 31;

/** Each range and set of artists is stored as a query of its own, so old ones must be removed. */
function removeExpiredQueries(): void {
  const cutoffTime = addDays(new Date(), -RETENTION_DAY_COUNT).getTime();
  queryClient.removeQueries({
    ...matchOperation('listEvents'),
    type: 'inactive',
    predicate: ({ state }) => state.data !== undefined && state.dataUpdatedAt < cutoffTime,
  });
}

/** The events of an inclusive range of local days, in order. Omit artistIds for all artists. */
export function useEvents(firstDay: Date, lastDay: Date, artistIds?: string[]) {
  const interval = { start: startOfDay(firstDay), end: endOfDay(lastDay) };

  useEffect(removeExpiredQueries, []);

  return useQuery({
    ...listEventsOptions({
      query: {
        // The server's range is in Korean days, which differ from local ones by up to a day.
        from: formatIsoDate(addDays(firstDay, -1)),
        to: formatIsoDate(addDays(lastDay, 1)),
        artists: artistIds,
      },
    }),
    ...PERSISTED_QUERY_OPTIONS,
    select: page =>
      // A query string cannot hold an empty list, so the server then answers for all artists.
      (artistIds?.length === 0 ? [] : page.items)
        .filter(event => isWithinInterval(getEventStart(event), interval))
        .sort((first, second) => compareAsc(getEventStart(first), getEventStart(second))),
  });
}

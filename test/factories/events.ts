import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { formatIsoDate } from '../../src/services/events/eventTimes';

/** An all-day comeback in three days. */
export function buildEvent(fields = {}) {
  return {
    id: randomUUID(),
    artistId: 'twice',
    kind: 'comeback',
    title: 'TWICE comeback',
    date: formatIsoDate(addDays(new Date(), 3)),
    startsAt: null,
    ...fields,
  };
}

/** localTime is yyyy-MM-ddTHH:mm in the time zone of the test run. */
export function buildTimedEvent(localTime, fields = {}) {
  return buildEvent({ startsAt: new Date(localTime).toISOString(), ...fields });
}

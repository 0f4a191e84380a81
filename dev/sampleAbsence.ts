import { subHours } from 'date-fns/subHours';
import { recordActivity, useAbsenceStore } from '../src/stores/absenceStore';
import { waitForStoredState } from '../src/stores/storedState';

/** Makes the first start follow a night away, so that Home offers the digest of the sample data. */
export async function recordSampleAbsence(): Promise<void> {
  await waitForStoredState();
  if (useAbsenceStore.getState().lastActiveAt === null) recordActivity(subHours(new Date(), 9));
}

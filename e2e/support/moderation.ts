import { callApi, createFan } from './accounts';

/** Creates a fan whose profile another fan has reported. */
export async function createReportedFan() {
  const fan = await createFan({ handlePrefix: 'reseller', bio: 'Tickets for sale' });
  const report = { targetType: 'user', targetId: fan.id, reason: 'spam' };
  await callApi(await createFan(), 'POST', '/reports', report);
  return fan;
}

import { callApi, createFan, openAsFan, signInThroughApi } from './accounts';

export async function openEditorTool(page, name) {
  await openAsFan(page, await signInThroughApi('editor'), '/editor');
  await page.getByRole('button', { name, exact: true }).click();
}

/** Creates a fan whose profile another fan has reported. */
export async function createReportedFan() {
  const fan = await createFan({ handlePrefix: 'reseller', bio: 'Tickets for sale' });
  const report = { targetType: 'user', targetId: fan.id, reason: 'spam' };
  await callApi(await createFan(), 'POST', '/reports', report);
  return fan;
}

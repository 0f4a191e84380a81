import { callApi, createFan, openAsFan, pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import { openAsGuest } from './support/storage';

test('feed controls', async ({ page, capture, captureStates }) => {
  const fan = await createFan({ artistIds: ['twice', 'txt', 'aespa'] });
  await callApi(fan, 'POST', '/mutes', { word: 'setlist', duration: 'unlimited' });
  await callApi(fan, 'POST', '/mutes', { word: '월드투어 세트리스트 스포일러', duration: 'week' });
  await callApi(fan, 'PATCH', '/feed-controls', { officialOnlyArtistIds: ['twice'] });
  await openAsFan(page, fan);
  await pressButton(page, 'Feed controls');
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture('feed-controls');

  await page.getByRole('button', { name: 'Mute a word' }).click();
  await capture('mute-word');

  await pressButton(page, 'Mute');
  await capture('mute-word-invalid');

  await pressButton(page, 'Back');
  await captureStates('feed-controls', ['getFeedControls']);
});

test('feed controls as a guest', async ({ page, capture }) => {
  await openAsGuest(page);
  await pressButton(page, 'Feed controls');
  await capture('feed-controls-guest');
});

import { openAsFan, signInThroughApi } from './accounts';

export async function openEditorArtists(page) {
  await openAsFan(page, await signInThroughApi('editor'), '/editor');
  await page.getByRole('button', { name: /^Artists/ }).click();
}

export async function openArtistForm(page, name) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();
}

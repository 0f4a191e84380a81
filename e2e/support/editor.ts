import { openAsFan, pressButton, signInThroughApi } from './accounts';

export async function openAsEditor(page, path) {
  await openAsFan(page, await signInThroughApi('editor'), path);
}

/** Opens the row of Editor mode that has this label. */
export async function openEditorTool(page, label) {
  await openAsEditor(page, '/editor');
  await pressButton(page, label);
}

export async function openArtistForm(page, name) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).click();
}

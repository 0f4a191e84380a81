import { openAsFan, pressButton } from './support/accounts';
import {
  confirmDialog,
  createGroup,
  createMutuals,
  getMessage,
  getStoredText,
  sendThroughApi,
} from './support/chat';
import { expect, test } from './support/test';

test('a new group appears in the inbox of its member', async ({ page, otherPage }) => {
  const [admin, member] = await createMutuals();
  await openAsFan(otherPage, member, '/messages');
  await openAsFan(page, admin, '/messages');

  await pressButton(page, 'New message');
  await page.getByText('New group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Encore club');
  await page.getByRole('checkbox', { name: `@${member.handle}` }).click();
  await pressButton(page, 'Create');

  await expect(page.getByText('2 members')).toBeVisible();
  await expect(otherPage.getByText('Encore club')).toBeVisible();
});

test('a removed member loses the open group', async ({ page, otherPage }) => {
  const [admin, member] = await createMutuals();
  const group = await createGroup(admin, [member]);
  await sendThroughApi(admin, group, 'Members only');
  await openAsFan(otherPage, member, `/messages/${group.id}`);
  await expect(getMessage(otherPage, 'Members only')).toBeVisible();
  await openAsFan(page, admin, `/messages/${group.id}`);

  await page.getByText('2 members').click();
  await pressButton(page, `Remove @${member.handle}`);
  await confirmDialog(page, 'Remove');

  await expect(otherPage.getByText('You’re not in this chat')).toBeVisible();
  expect(await getStoredText(otherPage)).not.toContain('Members only');
});

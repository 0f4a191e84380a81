import {
  createFan,
  followEachOther,
  openAsFan,
  pressButton,
  signInThroughApi,
} from './support/accounts';
import { expect, test } from './support/capture';
import { createGroup, createSampleGroup, LONG_GROUP_NAME } from './support/chat';

test('new group', async ({ page, capture, captureStates }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/messages');
  await pressButton(page, 'New message');
  await page.getByText('New group').click();
  for (const name of ['@nova_jay', '@my_winter', '@candy_bong']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, 'Create');
  await expect(page.getByText('Give the group a name')).toBeVisible();
  await capture('group-new-invalid');

  await page.getByRole('textbox', { name: 'Group name' }).fill('Encore club');
  await capture('group-new');
  await captureStates('group-new', ['listFollowing']);
});

test('group details as the admin', async ({ page, capture, captureStates }) => {
  const { admin, group } = await createSampleGroup();
  await followEachOther(admin, await createFan({ handlePrefix: 'moonwalk_army' }));
  await openAsFan(page, admin, `/messages/${group.id}`);
  await page.getByText('3 members').click();
  await pressButton(page, 'Rename group');
  await capture('group-rename');

  await pressButton(page, 'Back');
  await pressButton(page, 'Add members');
  await page.getByRole('checkbox', { name: '@moonwalk_army' }).click();
  await capture('group-add-members');

  await pressButton(page, 'Add');
  await expect(page.getByRole('link', { name: '@moonwalk_army' })).toBeVisible();
  await capture('group-details');
  await captureStates('group-details', ['getConversation']);
});

test('group details as a member', async ({ page, capture }) => {
  const [admin, member] = await Promise.all([
    createFan({ handlePrefix: 'moonwalk_army' }),
    createFan(),
  ]);
  await followEachOther(admin, member);
  const group = await createGroup(admin, [member], LONG_GROUP_NAME);
  await openAsFan(page, member, `/messages/${group.id}`);
  await page.getByText('2 members').click();
  await capture('group-details-member');

  await pressButton(page, 'Leave group');
  await capture('group-leave');
});

import { callApi, createFan, createUniqueHandle, openAsFan, pressButton } from './support/accounts';
import { openEditorTool } from './support/editor';
import { createReportedFan } from './support/moderation';
import { createPost } from './support/posts';
import { expect, test } from './support/test';

// The queue holds other tests' reports too, and only renders the cards that fit the screen.
test.use({ viewport: { width: 390, height: 4000 } });

test('a removed post shows "Post removed"', async ({ page, otherPage }) => {
  const [author, reporter] = [await createFan(), await createFan()];
  const post = await createPost(author);
  await callApi(reporter, 'POST', '/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'abuse',
  });
  await openEditorTool(page, 'Reports');

  await pressButton(page.getByRole('article').filter({ hasText: author.handle }), 'Remove');
  await pressButton(page.getByRole('dialog'), 'Remove');

  await expect(page.getByText(author.handle)).toHaveCount(0);
  await openAsFan(otherPage, reporter, `/posts/${post.id}`);
  await expect(otherPage.getByText('Post removed')).toBeVisible();
});

test('a suspended fan sees the reason', async ({ page, otherPage }) => {
  const fan = await createReportedFan();
  await openAsFan(otherPage, fan);
  await openEditorTool(page, 'Reports');

  await pressButton(page.getByRole('article').filter({ hasText: fan.handle }), 'Suspend');
  await page.getByLabel('Reason').fill('Reselling tickets');
  await pressButton(page, 'Suspend');

  await expect(otherPage.getByText('Reselling tickets')).toBeVisible();
});

test('a blocked term is refused in a bio', async ({ page }) => {
  const term = createUniqueHandle('a');
  await openEditorTool(page, 'Blocked terms');

  await pressButton(page, 'New term');
  await page.getByLabel('Word or phrase').fill(term);
  await pressButton(page, 'Block');

  await expect(page.getByRole('button', { name: `Allow ${term}` })).toBeVisible();
  await expect(createFan({ bio: `Hello ${term}` })).rejects.toThrow('blocked_term');
});

import {
  callApi,
  createFan,
  followEachOther,
  openAsFan,
  signInThroughApi,
} from './support/accounts';
import { expect, test } from './support/capture';
import {
  createDm,
  createGroup,
  createMutuals,
  getMessage,
  sendThroughApi,
  sendThroughApp,
  swipeLeft,
  uploadSampleImage,
} from './support/chat';
import { failRequests, replyToRequests, stallRequests } from './support/network';
import { createPost } from './support/posts';
import { openAsGuest } from './support/storage';

async function createFanWithAvatar(handlePrefix, fileName) {
  const fan = await createFan({ handlePrefix, bio: 'Awake for every teaser.' });
  await callApi(fan, 'PATCH', '/me', {
    avatarKey: await uploadSampleImage(fan, 'avatar', fileName),
  });
  return fan;
}

async function openBusyGroup(page) {
  const [admin, winter, jay] = await Promise.all([
    createFanWithAvatar('purple', 'solo_2.jpg'),
    createFanWithAvatar('winter', 'solo_3.jpg'),
    createFanWithAvatar('jay', 'crowd_5.jpg'),
  ]);
  await Promise.all([followEachOther(admin, winter), followEachOther(admin, jay)]);
  const group = await createGroup(admin, [winter, jay]);
  await sendThroughApi(winter, group, 'Teaser is out!! Who’s awake?');
  await sendThroughApi(admin, group, 'Me, on my eleventh replay');
  const imageKey = await uploadSampleImage(jay, 'message', 'stage_3.jpg');
  const photo = await sendThroughApi(jay, group, 'This formation 😭', { imageKey });
  await sendThroughApi(admin, group, 'Learning it this weekend', { replyToMessageId: photo.id });
  await openAsFan(page, admin, `/messages/${group.id}`);
  await expect(getMessage(page, 'Learning it')).toBeInViewport();
}

test('inbox, requests and pickers', async ({ page, capture }) => {
  await openAsFan(page, await signInThroughApi('fan1'), '/messages');
  await expect(page.getByText('Comeback night crew')).toBeVisible();
  await capture('messages');

  await swipeLeft(page.getByRole('button', { name: /^@nova_jay,/ }));
  await capture('messages-swipe');

  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(page.getByText('@carat_cam')).toBeVisible();
  await capture('messages-requests');

  await page.getByText('@carat_cam').click();
  await expect(getMessage(page, 'photocard')).toBeVisible();
  await capture('chat-request');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'New message' }).click();
  await expect(page.getByText('New group')).toBeVisible();
  await capture('messages-new');

  await page.getByText('New group').click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('button', { name: 'Create' }).click();
  await capture('messages-new-group');
});

test('chat room', async ({ page, capture }) => {
  await openBusyGroup(page);
  await capture('chat-room');

  await page.getByText('This formation 😭', { exact: true }).click({ delay: 900 });
  await expect(page.getByRole('button', { name: 'Reply' })).toBeInViewport();
  await capture('chat-message-menu');

  await page.getByRole('button', { name: 'Reply' }).click();
  await swipeLeft(getMessage(page, 'Learning it'));
  await expect(page.getByText('Replying to purple')).toBeVisible();
  await capture('chat-reply');

  await page.context().setOffline(true);
  await sendThroughApp(page, 'Listening party on Monday?');
  await expect(getMessage(page, 'Queued')).toBeInViewport();
  await capture('chat-offline');
});

test('group details', async ({ page, capture }) => {
  await openBusyGroup(page);
  await page.getByText('3 members').click();
  await capture('group-details');

  await page.getByRole('button', { name: 'Add members' }).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('group-add-members');
});

test('empty chat, then a refused message', async ({ page, capture }) => {
  const [fan, peer] = await createMutuals();
  await openAsFan(page, fan, `/messages/${(await createDm(fan, peer)).id}`);
  await expect(page.getByText('Say hello')).toBeVisible();
  await capture('chat-empty');

  await callApi(peer, 'POST', '/blocks', { userId: fan.id });
  await sendThroughApp(page, 'Are you going on Friday?');
  await expect(getMessage(page, 'Not sent')).toBeVisible();
  await capture('chat-not-sent');
});

test('shared items and posts', async ({ page, capture }) => {
  const [fan, peer] = await createMutuals();
  const [dm, post, feed] = await Promise.all([
    createDm(fan, peer),
    createPost(peer),
    callApi(null, 'GET', '/feed?artists=twice'),
    createGroup(fan, [peer]),
  ]);
  const sharedTarget = { targetType: 'post', targetId: post.id };
  await sendThroughApi(peer, dm, 'My view from the floor', { sharedTarget });
  await openAsFan(page, fan, `/content/${feed.items[0].id}`);
  await page.getByRole('button', { name: 'Share' }).first().click();
  await page.getByRole('button', { name: `Send to @${peer.handle}` }).click();
  await capture('chat-share-sheet');

  await page.goto(`/messages/${dm.id}`);
  await expect(getMessage(page, '· Sent')).toBeVisible();
  await capture('chat-shared-items');
});

test('open chat, online and offline', async ({ page, capture }) => {
  await openAsFan(page, await createFan(), '/artists/twice?tab=chat');
  await expect(getMessage(page, '원스')).toBeVisible();
  await capture('open-chat');

  await page.context().setOffline(true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await sendThroughApp(page, 'See you at the encore');
  await capture('open-chat-offline');

  await page.getByText('See you at the encore').click({ delay: 900 });
  await capture('open-chat-menu');
});

test('open chat while loading, after a failure, and empty', async ({ page, capture }) => {
  await stallRequests(page, /^\/conversations/);
  await openAsGuest(page, '/artists/twice?tab=chat');
  await expect(page.getByRole('button', { name: 'Sign in to join' })).toBeVisible();
  await capture('open-chat-loading');

  await failRequests(page, /^\/conversations/);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('open-chat-failed');

  await replyToRequests(page, /^\/conversations/);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Start the chant')).toBeVisible();
  await capture('open-chat-empty');
});

test('open chat as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/artists/twice');
  await page.getByRole('tab', { name: 'Open Chat' }).click();
  await expect(getMessage(page, '원스')).toBeVisible();
  await capture('open-chat-guest');
});

test('inbox without chats', async ({ page, capture }) => {
  await openAsFan(page, await createFan(), '/messages');
  await expect(page.getByText('No chats yet')).toBeVisible();
  await capture('messages-empty');
});

test('inbox as a guest', async ({ page, capture }) => {
  await openAsGuest(page, '/messages');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('messages-guest');
});

const PATH_BY_SCREEN = {
  messages: '/messages',
  chat: '/messages/00000000-0000-4000-8000-000000000000',
};

for (const [name, path] of Object.entries(PATH_BY_SCREEN)) {
  test(`${name} while loading, and after a failure`, async ({ page, capture }) => {
    await stallRequests(page, /^\/conversations/);
    await openAsFan(page, await createFan(), path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture(`${name}-loading`);

    await failRequests(page, /^\/conversations/);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture(`${name}-failed`);
  });
}

import { randomUUID } from 'node:crypto';
import { callApi, createFan, followEachOther, openAsFan, pressButton } from './support/accounts';
import { expect, test } from './support/capture';
import {
  createDm,
  createGroup,
  createMutuals,
  createSampleGroup,
  getMessage,
  getMessageInput,
  LONG_GROUP_NAME,
  longPress,
  sendThroughApi,
  sendThroughApp,
  swipeLeft,
  uploadSampleImage,
} from './support/chat';
import { pickSampleMedia } from './support/media';
import { createPost } from './support/posts';

async function openGroupWithMessages(page) {
  const {
    admin,
    members: [winter, jay],
    group,
  } = await createSampleGroup();
  await sendThroughApi(winter, group, 'Teaser is out!! Who’s awake?');
  await sendThroughApi(admin, group, 'Me, on my eleventh replay');
  const imageKey = await uploadSampleImage(jay, 'message', 'stage_3.jpg');
  const photo = await sendThroughApi(jay, group, 'This formation 😭', { imageKey });
  await sendThroughApi(admin, group, 'Learning it this weekend', { replyToMessageId: photo.id });
  await openAsFan(page, admin, `/messages/${group.id}`);
  await expect(getMessage(page, 'Learning it')).toBeInViewport();
}

test('chat room', async ({ page, capture, captureStates }) => {
  await openGroupWithMessages(page);
  await capture('chat-room');
  await captureStates('chat-room', ['getConversation']);
});

test('quote, message menu and composer', async ({ page, capture }) => {
  await openGroupWithMessages(page);
  await swipeLeft(getMessage(page, 'Learning it'));
  await expect(page.getByText('Replying to')).toBeVisible();
  await pickSampleMedia(page.getByRole('button', { name: 'Add a photo' }), 'crowd_5.jpg');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await capture('chat-attachments');

  await pressButton(page, 'Remove photo');
  await page.context().setOffline(true);
  await sendThroughApp(page, 'Listening party on Monday?');
  await expect(getMessage(page, 'Queued')).toBeInViewport();
  await capture('chat-queued');

  await page.context().setOffline(false);
  await expect(getMessage(page, 'Listening party')).toContainText('Sent');
  await longPress(page.getByText('This formation 😭', { exact: true }));
  await expect(page.getByRole('button', { name: 'Reply' })).toBeInViewport();
  await capture('chat-message-menu');
});

test('long text, links and typing', async ({ page, otherPage, capture }) => {
  const [fan, peer] = await Promise.all([
    createFan(),
    createFan({ handlePrefix: 'moonwalk_army' }),
  ]);
  await followEachOther(fan, peer);
  const group = await createGroup(fan, [peer], LONG_GROUP_NAME);
  const question = await sendThroughApi(fan, group, 'Is tickets.example/encore the right page?');
  await sendThroughApi(
    peer,
    group,
    '네, 팬클럽 선예매는 내일 저녁 여덟 시에 열려요 #앙코르 https://tickets.example/presale/0123456789abcdef0123456789abcdef',
    { replyToMessageId: question.id },
  );
  await openAsFan(otherPage, peer, `/messages/${group.id}`);
  await openAsFan(page, fan, `/messages/${group.id}`);
  await expect(getMessage(otherPage, '선예매')).toContainText('Read by 1');
  await getMessageInput(otherPage).fill('그리고');
  await expect(page.getByText('is typing')).toBeVisible();
  await capture('chat-long-text');
});

test('empty chat and its options', async ({ page, capture }) => {
  const [fan, peer] = await createMutuals();
  await openAsFan(page, fan, `/messages/${(await createDm(fan, peer)).id}`);
  await expect(page.getByText('Say hello')).toBeVisible();
  await capture('chat-empty');

  await pressButton(page, 'Chat options');
  await expect(page.getByRole('button', { name: 'Delete chat' })).toBeInViewport();
  await capture('chat-options');
});

test('pending request, then a refused message', async ({ page, capture }) => {
  const [fan, peer] = await Promise.all([createFan(), createFan()]);
  await callApi(fan, 'POST', '/follows', { userId: peer.id });
  await openAsFan(page, fan, `/messages/${(await createDm(fan, peer)).id}`);
  await expect(page.getByText('Say hello')).toBeVisible();
  await capture('chat-pending');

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
  await pressButton(page, `Send to @${peer.handle}`);
  await capture('chat-share-sheet');

  await page.goto(`/messages/${dm.id}`);
  await expect(getMessage(page, '· Sent')).toBeVisible();
  await capture('chat-shared-items');
});

test('a chat without access', async ({ page, capture }) => {
  await openAsFan(page, await createFan(), `/messages/${randomUUID()}`);
  await expect(page.getByText('You’re not in this chat')).toBeVisible();
  await capture('chat-not-found');
});

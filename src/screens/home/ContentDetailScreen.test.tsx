import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildContentItem } from '../../../test/factories/content';
import { buildComment } from '../../../test/factories/engagement';
import { buildUserSummary } from '../../../test/factories/userSummaries';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { FAN_ID, signInAsFan } from '../../../test/session';
import { endSession, expireSession } from '../../stores/sessionStore';
import { ContentDetailScreen } from './ContentDetailScreen';

const item = buildContentItem({ commentCount: 2 });
const root = buildComment({ targetId: item.id, replyCount: 1 });
const reply = buildComment({
  targetId: item.id,
  parentId: root.id,
  author: buildUserSummary({ handle: 'my_winter' }),
  text: 'On repeat',
});
const ownComment = buildComment({
  targetId: item.id,
  author: buildUserSummary({ id: FAN_ID, handle: 'fan' }),
  text: 'Encore!',
});

async function renderDetail({ comments = [root], commentId } = {}) {
  apiMock.onGet(`/content/${item.id}`).reply(200, item);
  apiMock.onGet('/comments').reply(200, buildPage(comments));
  apiMock.onGet(`/comments/${root.id}/replies`).reply(200, buildPage([reply]));
  await renderScreen(ContentDetailScreen, { params: { itemId: item.id, commentId } });
  await screen.findByText(item.title);
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function sendComment(text) {
  fireEvent.changeText(screen.getByLabelText('Comment'), text);
  await pressButton('Send comment');
}

async function deleteOwnComment() {
  await pressButton('Options for @fan’s comment');
  await pressButton('Delete comment');
  await pressButton('Delete');
}

function getPostedBodies() {
  return apiMock.history.post.map(request => JSON.parse(request.data));
}

describe('a guest', () => {
  test('is prompted to sign in by Like', async () => {
    await renderDetail();

    await pressButton('Like, 0 likes');

    expect(getCurrentRoute().name).toBe('SignIn');
    expect(getPostedBodies()).toEqual([]);
  });

  test('sees no comment count above an empty list', async () => {
    await renderDetail({ comments: [] });

    await screen.findByText('No comments yet');

    expect(screen.queryByText('2 comments')).not.toBeOnTheScreen();
  });

  test('expands a thread', async () => {
    await renderDetail();

    await pressButton('View 1 reply');

    expect(await screen.findByText(reply.text)).toBeOnTheScreen();
  });

  test('sees a placeholder above the replies to a removed comment', async () => {
    await renderDetail({ comments: [{ ...root, author: null, text: '', status: 'removed' }] });

    expect(await screen.findByText('Comment removed')).toBeOnTheScreen();
  });
});

describe('a fan', () => {
  beforeEach(() => void signInAsFan());

  test('sees a comment before the server answers', async () => {
    apiMock.onPost('/comments').reply(() => new Promise(() => {}));
    await renderDetail();

    await sendComment('Encore!');

    expect(await screen.findByText('Encore!')).toBeOnTheScreen();
    expect(await screen.findByText('3 comments')).toBeOnTheScreen();
  });

  test('gets the text of a failed comment back', async () => {
    apiMock.onPost('/comments').networkError();
    await renderDetail();

    await sendComment('Encore!');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Encore!');
    expect(await screen.findByText('2 comments')).toBeOnTheScreen();
  });

  test('retries a failed comment with the same clientCommentId', async () => {
    apiMock.onPost('/comments').networkError();
    await renderDetail();
    await sendComment('Encore!');

    await pressButton('Send comment');

    await waitFor(() => expect(getPostedBodies()).toHaveLength(2));
    expect(getPostedBodies()[1]).toEqual(getPostedBodies()[0]);
  });

  test.each([
    ['keeps a typed comment after the session expires', expireSession, 'Encore!'],
    ['leaves no typed comment after signing out', endSession, ''],
  ])('%s', async (_title, closeSession, expectedText) => {
    await renderDetail();
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Encore!');

    await act(async () => closeSession());
    await act(async () => signInAsFan());

    expect(await screen.findByLabelText('Comment')).toHaveDisplayValue(expectedText);
  });

  test('replies to a comment', async () => {
    apiMock.onPost('/comments').reply(201, { ...ownComment, parentId: root.id });
    await renderDetail();

    await pressButton('Reply to @nova_jay');
    await sendComment('Encore!');

    await waitFor(() => expect(getPostedBodies()).toMatchObject([{ parentId: root.id }]));
  });

  test('is not offered a pending reply as a hidden one', async () => {
    apiMock.onPost('/comments').reply(() => new Promise(() => {}));
    await renderDetail();
    await pressButton('Reply to @nova_jay');

    await sendComment('Encore!');

    await screen.findByText('3 comments');
    expect(screen.getByRole('button', { name: 'View 1 more reply' })).toBeOnTheScreen();
  });

  test('starts a reply to a reply with its author’s handle', async () => {
    await renderDetail();
    await pressButton('View 1 reply');

    await pressButton('Reply to @my_winter');

    expect(screen.getByLabelText('Comment').props.value).toBe('@my_winter ');
  });

  test('cannot send more than 1,000 characters', async () => {
    await renderDetail();

    fireEvent.changeText(screen.getByLabelText('Comment'), '❤️‍🔥'.repeat(1001));

    expect(screen.getByText('1,001 / 1,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });

  test('deletes an own comment', async () => {
    apiMock.onDelete(`/comments/${ownComment.id}`).reply(204);
    await renderDetail({ comments: [ownComment, root] });

    await deleteOwnComment();

    expect(await screen.findByText('1 comment')).toBeOnTheScreen();
    expect(screen.queryByText(ownComment.text)).not.toBeOnTheScreen();
  });

  test('gets a comment back after a failed deletion', async () => {
    apiMock.onDelete(`/comments/${ownComment.id}`).networkError();
    await renderDetail({ comments: [ownComment] });

    await deleteOwnComment();

    await screen.findByText('Check your connection and try again.');
    expect(await screen.findByText(ownComment.text)).toBeOnTheScreen();
  });

  test('sees the linked reply of a thread that is on a later page', async () => {
    apiMock.onGet(`/comments/${reply.id}/context`).reply(200, { comment: reply, root });

    await renderDetail({ comments: [ownComment], commentId: reply.id });

    expect(await screen.findByText(reply.text)).toBeOnTheScreen();
  });

  test('cannot like while offline', async () => {
    await renderDetail();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: 'Like, 0 likes' })).toBeDisabled();
  });
});

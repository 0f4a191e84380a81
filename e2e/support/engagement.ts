import { randomUUID } from 'node:crypto';
import { callApi, createFan } from './accounts';
import { createPost } from './posts';

/** Creates a post, its author, and another fan to respond to it. */
export async function createPostWithReader() {
  const [author, reader] = await Promise.all([createFan(), createFan()]);
  return { author, reader, post: await createPost(author) };
}

export function likePost(fan, post) {
  return callApi(fan, 'POST', '/likes', { targetType: 'post', targetId: post.id });
}

export function commentOnPost(fan, post, text, parentId?) {
  return callApi(fan, 'POST', '/comments', {
    clientCommentId: randomUUID(),
    targetType: 'post',
    targetId: post.id,
    text,
    parentId,
  });
}

export function getComment(page, text) {
  return page.getByTestId(/^comment-/).filter({ hasText: text });
}

export async function sendComment(page, text) {
  await page.getByRole('textbox', { name: 'Comment' }).fill(text);
  await page.getByRole('button', { name: 'Send comment' }).click();
}

/** Scrolls the element of locator to the top of its list. */
export function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

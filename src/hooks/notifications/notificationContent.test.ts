import { buildNotification, buildTargetPreview } from '../../../test/factories/engagement';
import { FAN_ID } from '../../../test/session';
import { getNotificationPath, getNotificationText } from './notificationContent';

const rootComment = { id: 'c1', parentId: null, text: 'Wow' };
const article = buildTargetPreview({ targetType: 'content', sourceType: 'editorial' });

test.each([
  ['@nova_jay liked your post', {}],
  ['@nova_jay and 1 other liked your post', { otherActorCount: 1 }],
  ['@nova_jay and 2 others started following you', { type: 'follow', otherActorCount: 2 }],
  ['@nova_jay commented on your post', { type: 'reply', comment: rootComment }],
  ['@nova_jay replied to your comment', { type: 'reply', comment: { parentId: 'c1' } }],
  ['@nova_jay recommended a post', { type: 'recommend' }],
  ['You won! See how to claim your prize', { type: 'giveaway', actor: null }],
])('reads "%s"', (expectedText, fields) => {
  const { subject, description } = getNotificationText(buildNotification(fields));

  expect(`${subject} ${description}`).toBe(expectedText);
});

test.each([
  ['/posts/t1', {}],
  ['/content/t1?commentId=c1', { targetType: 'content', comment: rootComment }],
  ['/articles/t1', { target: article }],
  ['/giveaways/t1', { targetType: 'giveaway' }],
  ['/users/t1', { targetType: 'user' }],
  [`/users/${FAN_ID}`, { targetType: 'user', otherActorCount: 1 }],
])('opens %s', (expectedPath, fields) => {
  expect(getNotificationPath(buildNotification({ targetId: 't1', ...fields }))).toBe(expectedPath);
});

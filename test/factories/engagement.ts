import { randomUUID } from 'node:crypto';
import { FAN_ID } from '../session';
import { buildUserSummary } from './userSummaries';

const CREATED_AT = '2027-01-08T12:00:00Z';

export function buildTargetPreview(fields = {}) {
  return {
    id: randomUUID(),
    targetType: 'post',
    title: 'Encore night',
    byline: '@purple_hour',
    authorId: FAN_ID,
    thumbUrl: null,
    mediaKind: null,
    sourceType: null,
    artistIds: ['twice'],
    ...fields,
  };
}

export function buildComment({ author = buildUserSummary(), ...fields } = {}) {
  return {
    id: randomUUID(),
    targetType: 'content',
    targetId: randomUUID(),
    parentId: null,
    authorId: author?.id ?? null,
    author,
    text: 'That bridge',
    status: 'live',
    replyCount: 0,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildNotification({
  actor = buildUserSummary(),
  target = buildTargetPreview(),
  ...fields
} = {}) {
  return {
    id: randomUUID(),
    userId: FAN_ID,
    type: 'like',
    actorId: actor?.id ?? null,
    actor,
    otherActorCount: 0,
    targetType: target?.targetType,
    targetId: target?.id,
    target,
    comment: null,
    giveawayTitle: null,
    read: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

import { randomUUID } from 'node:crypto';
import { FAN_ID } from './accounts';
import { buildUserSummary } from './userSummaries';

export const CONVERSATION_ID = '00000000-0000-4000-8000-0000000000c1';
export const VIEWER = buildUserSummary({ id: FAN_ID, handle: 'purple_hour' });
export const PEER = buildUserSummary({ handle: 'nova_jay' });

export function buildMember(user, fields = {}) {
  return { user, joinedAt: '2027-01-01T12:00:00Z', lastReadSequenceNumber: 0, ...fields };
}

/** Builds a DM between VIEWER and PEER. */
export function buildConversation(fields = {}) {
  return {
    id: CONVERSATION_ID,
    kind: 'dm',
    name: null,
    adminId: null,
    memberIds: [VIEWER.id, PEER.id],
    members: [buildMember(VIEWER), buildMember(PEER)],
    peer: PEER,
    avatarUrls: [],
    isRequest: false,
    isFrozen: false,
    isPending: false,
    lastMessage: null,
    lastMessageAt: null,
    unreadCount: 0,
    ...fields,
  };
}

/** Builds the message "Message <sequenceNumber>", from PEER by default. */
export function buildMessage(sequenceNumber, { sender = PEER, ...fields } = {}) {
  return {
    id: `00000000-0000-4000-9000-${String(sequenceNumber).padStart(12, '0')}`,
    conversationId: CONVERSATION_ID,
    conversationKind: 'dm',
    clientMessageId: randomUUID(),
    sequenceNumber,
    senderId: sender.id,
    sender,
    text: `Message ${sequenceNumber}`,
    imageKey: null,
    image: null,
    replyTo: null,
    sharedTarget: null,
    sentAt: '2027-01-08T12:00:00Z',
    ...fields,
  };
}

export function buildMessages(...sequenceNumbers) {
  return sequenceNumbers.map(sequenceNumber => buildMessage(sequenceNumber));
}

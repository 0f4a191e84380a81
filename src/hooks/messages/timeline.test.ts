import {
  buildConversation,
  buildMember,
  buildMessage,
  PEER,
  VIEWER,
} from '../../../test/factories/messages';
import { buildUserSummary } from '../../../test/factories/userSummaries';
import { buildTimeline, formatDayLabel } from './timeline';

function buildRows(messages, fields = {}) {
  return buildTimeline({
    messages,
    outboxEntries: [],
    viewerId: VIEWER.id,
    isConnected: true,
    ...fields,
  });
}

test.each([
  ['2027-01-08T00:01:00', 'Today'],
  ['2027-01-07T23:59:00', 'Yesterday'],
  ['2027-01-04T12:00:00', 'Monday'],
  ['2027-01-01T12:00:00', 'January 1'],
  ['2026-12-25T12:00:00', 'December 25, 2026'],
])('the day of %s is labelled %s', (timestamp, expectedLabel) => {
  expect(formatDayLabel(timestamp, new Date('2027-01-08T12:00:00'))).toBe(expectedLabel);
});

test('only the first message of a day has a day label', () => {
  const rows = buildRows([
    buildMessage(3),
    buildMessage(2),
    buildMessage(1, { sentAt: '2027-01-06T12:00:00Z' }),
  ]);

  expect(rows.map(row => row.dayLabel !== null)).toEqual([true, true, false]);
});

test('another sender starts a new run', () => {
  const rows = buildRows([buildMessage(3, { sender: VIEWER }), buildMessage(2), buildMessage(1)]);

  expect(rows.map(row => row.startsRun)).toEqual([true, false, true]);
});

test('the read count excludes the sender and members who joined later', () => {
  const readState = { lastReadSequenceNumber: 5 };
  const members = [
    buildMember(VIEWER, readState),
    buildMember(PEER, readState),
    buildMember(buildUserSummary(), { ...readState, joinedAt: '2027-01-09T00:00:00Z' }),
  ];

  const [row] = buildRows([buildMessage(1, { sender: VIEWER })], {
    conversation: buildConversation({ kind: 'group', members }),
  });

  expect(row.statusLabel).toBe('Read by 1');
});

test('an outbox entry that the history already holds is listed once', () => {
  const message = buildMessage(1, { sender: VIEWER });
  const entry = { senderId: VIEWER.id, clientMessageId: message.clientMessageId };

  expect(buildRows([message], { outboxEntries: [entry] })).toHaveLength(1);
});

test.each([
  ['a peer in an accepted DM', true, PEER, buildConversation()],
  ['a stranger in a request', false, PEER, buildConversation({ isRequest: true })],
  ['a fan in an open chat', false, PEER, undefined],
  ['an editor in an open chat', true, buildUserSummary({ role: 'editor' }), undefined],
  ['the viewer in an open chat', true, VIEWER, undefined],
])('a message from %s has linksUrls=%s', (_title, expectedValue, sender, conversation) => {
  const [row] = buildRows([buildMessage(1, { sender })], { conversation });

  expect(row.linksUrls).toBe(expectedValue);
});

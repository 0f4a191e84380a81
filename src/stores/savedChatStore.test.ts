import { buildMessage } from '../../test/factories/messages';
import { findSavedChat, getSavedChats, saveChat } from './savedChatStore';
import { startSession } from './sessionStore';

function saveChats(chatCount, messages) {
  for (let index = 0; index < chatCount; index++) {
    saveChat({ conversationId: String(index), messages });
  }
}

test('the eleventh conversation replaces the least recently opened one', () => {
  saveChats(11, []);

  expect(getSavedChats().chats).toHaveLength(10);
  expect(findSavedChat('0')).toBeUndefined();
});

test('the longest messages fit in one storage row of 2 MB', () => {
  const text = '가'.repeat(2_000);

  saveChats(
    10,
    Array.from({ length: 200 }, (_, index) => buildMessage(index, { text })),
  );

  expect(Buffer.byteLength(JSON.stringify(getSavedChats()))).toBeLessThan(2_000_000);
});

test('another account does not see the saved chats', () => {
  saveChats(1, []);

  startSession({ token: 'token', userId: 'other-user' });

  expect(getSavedChats().chats).toEqual([]);
});

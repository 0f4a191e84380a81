import { screen, waitFor } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { HISTORY_PATH, mockHistory, renderRoom, ROOM_PARAMS } from '../../../test/chatRoom';
import { buildMessage, buildMessages } from '../../../test/factories/messages';
import { signInAsFan } from '../../../test/session';

/** Reads the list's data, because recycled rows are in no tree order. */
function getListedNumbers() {
  const list = screen.root.find(node => Array.isArray(node.props.data));
  return list.props.data.map(row => row.message.sequenceNumber);
}

function acknowledgeEvents(socket, ack = {}) {
  socket.emit.mockImplementation((_eventName, _payload, acknowledge) => acknowledge?.(ack));
}

beforeEach(() => {
  signInAsFan();
});

test('a gap before a delivered message is filled in order', async () => {
  const { socket } = await renderRoom(buildMessages(3, 2, 1));
  mockHistory(buildMessages(7, 6, 5, 4, 3, 2, 1));

  await socket.receive('message:new', buildMessage(7));

  await waitFor(() => expect(getListedNumbers()).toEqual([1, 2, 3, 4, 5, 6, 7]));
});

test('a batch with a repeated and a reordered message is listed once, in order', async () => {
  const { socket } = await renderRoom();

  await socket.receive('message:batch', buildMessages(3, 1, 2));

  await waitFor(() => expect(getListedNumbers()).toEqual([1, 2, 3]));
});

test('a message that arrives during a refetch is kept', async () => {
  const { socket } = await renderRoom();
  const request = new Promise(resolveRequest => {
    apiMock.onGet(HISTORY_PATH).reply(() => new Promise(resolveRequest));
  });
  acknowledgeEvents(socket);
  await socket.receive('stream:reset');
  const sendResponse = await request;

  await socket.receive('message:new', buildMessage(3));
  sendResponse([200, buildPage(buildMessages(2, 1))]);

  await waitFor(() => expect(getListedNumbers()).toEqual([1, 2, 3]));
});

test('a failed reload is repeated until the missed messages appear', async () => {
  const { socket } = await renderRoom();
  const sendResponse = jest.fn(() => [200, buildPage(buildMessages(2, 1))]);
  sendResponse.mockReturnValueOnce([400]);
  apiMock.onGet(HISTORY_PATH).reply(sendResponse);
  acknowledgeEvents(socket);

  await socket.receive('stream:reset');

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

test('a join that the server could not serve is repeated', async () => {
  const { socket } = await renderRoom();
  acknowledgeEvents(socket, { error: { code: 'unavailable' } });
  await socket.receive('stream:reset');

  socket.emit.mockReset();

  await waitFor(() =>
    expect(socket.emit).toHaveBeenCalledWith(
      'conversation:join',
      ROOM_PARAMS,
      expect.any(Function),
    ),
  );
});

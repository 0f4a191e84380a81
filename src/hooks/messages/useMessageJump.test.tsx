import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { HISTORY_PATH, renderRoom } from '../../../test/chatRoom';
import { buildMessage } from '../../../test/factories/messages';
import { signInAsFan } from '../../../test/session';
import { buildExcerpt } from './labels';

const quotedMessage = buildMessage(1);
const reply = buildMessage(2, { replyTo: buildExcerpt(quotedMessage) });

function pressQuote() {
  fireEvent.press(screen.getByRole('link', { name: /Message 1/ }));
}

beforeEach(() => {
  signInAsFan();
});

test('a press on a quote highlights the quoted message', async () => {
  await renderRoom([reply, quotedMessage]);

  pressQuote();

  expect(screen.getByTestId('message-highlight')).toBeOnTheScreen();
});

test('progress is shown while the page of the quoted message loads', async () => {
  apiMock.onGet(HISTORY_PATH, { params: { cursor: 'earlier' } }).reply(() => new Promise(() => {}));
  await renderRoom([reply], { nextCursor: 'earlier' });

  pressQuote();

  expect(screen.getByText('Finding that message…')).toBeOnTheScreen();
});

test('a quoted message outside the history is reported', async () => {
  await renderRoom([reply]);

  pressQuote();

  expect(await screen.findByText('That message is too far back to show')).toBeOnTheScreen();
});

test('a failure to load the quoted message is reported', async () => {
  apiMock.onGet(HISTORY_PATH, { params: { cursor: 'earlier' } }).reply(400);
  await renderRoom([reply], { nextCursor: 'earlier' });

  pressQuote();

  expect(await screen.findByText('Couldn’t load that message')).toBeOnTheScreen();
});

import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { FeedbackScreen } from './FeedbackScreen';

async function sendFeedback(replyEmail: string) {
  signInAsFan();
  await renderScreen(FeedbackScreen, { params: { initialText: 'Please add KARD' } });
  fireEvent.changeText(screen.getByLabelText('Email (optional)'), replyEmail);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send' }));
}

test('a guest sees the support address', async () => {
  apiMock.onGet('/support').reply(200, { email: 'support@fanchant.example' });

  await renderScreen(FeedbackScreen);

  expect(await screen.findByText('support@fanchant.example')).toBeOnTheScreen();
});

test('feedback needs no reply address', async () => {
  apiMock.onPost('/feedback').reply(204);

  await sendFeedback('');

  expect(JSON.parse(apiMock.history.post[0].data)).toEqual({
    text: 'Please add KARD',
    replyEmail: null,
  });
});

test('a malformed reply address is explained', async () => {
  await sendFeedback('once@');

  expect(screen.getByText('Enter an address like name@example.com')).toBeOnTheScreen();
});

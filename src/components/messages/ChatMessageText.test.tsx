import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { ChatMessageText } from './ChatMessageText';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

function renderText(text, linksUrls = true) {
  return renderScreen(() => <ChatMessageText text={text} isOwn={false} linksUrls={linksUrls} />);
}

test('a URL opens in the in-app browser', async () => {
  await renderText('Watch video.example/teaser!');

  fireEvent.press(screen.getByRole('link', { name: 'video.example/teaser' }));

  expect(openBrowserAsync.mock.lastCall[0]).toBe('https://video.example/teaser');
});

test('a hashtag beside a URL opens Hashtag Results', async () => {
  await renderText('video.example/teaser #Comeback');

  fireEvent.press(screen.getByRole('link', { name: '#Comeback' }));

  expect(getCurrentRoute().name).toBe('HashtagResults');
});

test('a URL is plain text without linksUrls', async () => {
  await renderText('https://prizes.example', false);

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { FilePlayer } from './FilePlayer';
import { InlinePlayer } from './InlinePlayer';

const MEDIA = { title: 'Encore', url: 'https://video.example/1', thumbUrl: null };
const FILE = { ...MEDIA, mediaUrl: 'https://video.example/1.mp4' };
const EMBED = { ...MEDIA, embedUrl: 'https://video.example/embed/1' };

async function startPlayer(media) {
  await renderScreen(() => <InlinePlayer media={media} />);
  fireEvent.press(screen.getByRole('button', { name: 'Play Encore' }));
}

function changeAppState(state) {
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
}

function resetPlayMock() {
  return screen.UNSAFE_getByType('VideoView').props.player.play.mockClear();
}

test('an embedded video stops in the background', async () => {
  await startPlayer(EMBED);

  changeAppState('background');

  expect(screen.getByRole('button', { name: 'Play Encore' })).toBeOnTheScreen();
});

test('a video stops when it leaves the window', async () => {
  await startPlayer(FILE);

  View.prototype.measureInWindow.mockImplementationOnce(callback => callback(0, -300, 390, 220));

  expect(await screen.findByRole('button', { name: 'Play Encore' })).toBeOnTheScreen();
});

test('Retry restarts a video that failed', async () => {
  await startPlayer(FILE);
  fireEvent(screen.UNSAFE_getByType(FilePlayer), 'error');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.UNSAFE_getByType('VideoView')).toBeOnTheScreen();
});

test('a video stays paused in the foreground', async () => {
  await startPlayer(FILE);
  const playMock = resetPlayMock();

  changeAppState('active');

  expect(playMock).not.toHaveBeenCalled();
});

test('an animation resumes in the foreground', async () => {
  await renderScreen(() => <InlinePlayer media={FILE} isAnimation />);
  const playMock = resetPlayMock();

  changeAppState('active');

  expect(playMock).toHaveBeenCalledTimes(1);
});

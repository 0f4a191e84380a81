import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { InlinePlayer } from './InlinePlayer';

const MEDIA = { title: 'Encore', url: 'https://video.example/1', thumbUrl: null };

async function renderPlayer(mediaFields, props) {
  await renderScreen(() => (
    <InlinePlayer media={{ ...MEDIA, ...mediaFields }} startsPlaying {...props} />
  ));
}

function changeAppState(state) {
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
}

test('an embedded video stops in the background', async () => {
  await renderPlayer({ embedUrl: 'https://video.example/embed/1' });

  changeAppState('background');

  expect(screen.getByRole('button', { name: 'Play Encore' })).toBeOnTheScreen();
});

test.each([
  ['an animation resumes', true, 1],
  ['a video stays paused', false, 0],
])('%s in the foreground', async (_title, isAnimation, expectedCallCount) => {
  await renderPlayer({ mediaUrl: 'https://video.example/1.mp4' }, { isAnimation });
  const { player } = screen.UNSAFE_getByType('VideoView').props;
  player.play.mockClear();

  changeAppState('active');

  expect(player.play).toHaveBeenCalledTimes(expectedCallCount);
});

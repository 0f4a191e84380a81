import { fireEvent, screen } from '@testing-library/react-native';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { HashtagText } from './HashtagText';

test('a hashtag opens Hashtag Results in its stored form', async () => {
  await renderScreen(() => <HashtagText text="What a night #ConcertDiary!" />);

  fireEvent.press(screen.getByRole('link', { name: '#ConcertDiary' }));

  expect(getCurrentRoute()).toMatchObject({
    name: 'HashtagResults',
    params: { hashtag: 'concertdiary' },
  });
});

test('a chart position is not a link', async () => {
  await renderScreen(() => <HashtagText text="They are #1 again" />);

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

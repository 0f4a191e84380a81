import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { HashtagResultsScreen } from './HashtagResultsScreen';

test('Create a post opens Composer with the hashtag', async () => {
  signInAsFan();
  apiMock.onGet('/posts').reply(200, buildPage([]));
  await renderScreen(HashtagResultsScreen, { params: { hashtag: 'fancam' } });
  fireEvent.press(screen.getByRole('tab', { name: 'Fan posts' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Create a post' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Composer', params: { hashtag: 'fancam' } });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildUserSummary } from '../../../test/factories/userSummaries';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { NewConversationScreen } from './NewConversationScreen';

test('a handle is found when it is typed with a space', async () => {
  signInAsFan();
  const fan = buildUserSummary({ handle: 'nova_jay', bio: '', isFollowing: true });
  const params = expect.objectContaining({ query: 'nova_jay' });
  apiMock.onGet(/following$/, { params }).reply(200, buildPage([fan]));
  await renderScreen(NewConversationScreen);

  fireEvent.changeText(screen.getByLabelText('Search fans you follow'), 'nova jay');

  expect(await screen.findByText('@nova_jay')).toBeOnTheScreen();
});

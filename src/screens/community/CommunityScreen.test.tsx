import { fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildMedia, buildPost } from '../../../test/factories/posts';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { CommunityScreen } from './CommunityScreen';

const listPostRequests = () => apiMock.history.get.filter(({ url }) => url === '/posts');

async function renderPosts(...posts) {
  signInAsFan({ followedArtistIds: ['twice'] });
  apiMock.onGet('/posts').reply(200, buildPage(posts));
  await renderScreen(CommunityScreen);
  await screen.findByTestId(`post-${posts[0].id}`);
}

test('a guest is invited to sign in', async () => {
  await renderScreen(CommunityScreen);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('no posts are requested for a guest', async () => {
  await renderScreen(CommunityScreen);

  expect(listPostRequests()).toEqual([]);
});

test('the tab of a followed artist requests that artist', async () => {
  await renderPosts(buildPost());

  await fireEventAsync.press(await screen.findByRole('tab', { name: 'TWICE' }));

  expect(listPostRequests().at(-1).params).toMatchObject({ artistId: 'twice' });
});

test.each([
  ['#Encore', 'encore'],
  ['#fancam', 'fancam'],
])('%s opens Hashtag Results', async (label, hashtag) => {
  await renderPosts(buildPost({ caption: 'One more! #Encore', hashtags: ['encore', 'fancam'] }));

  fireEvent.press(screen.getByRole('link', { name: label }));

  expect(getCurrentRoute()).toMatchObject({ name: 'HashtagResults', params: { hashtag } });
});

test('playing a video stops the previous one', async () => {
  const posts = [1, 2].map(() => buildPost({ media: [buildMedia({ kind: 'video' })] }));
  const queryPlayButton = post =>
    within(screen.getByTestId(`post-${post.id}`)).queryByRole('button', { name: 'Play video' });
  await renderPosts(...posts);
  fireEvent.press(queryPlayButton(posts[0]));

  fireEvent.press(queryPlayButton(posts[1]));

  expect(posts.map(post => queryPlayButton(post) !== null)).toEqual([true, false]);
});

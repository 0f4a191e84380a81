import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildMedia, buildPost } from '../../../test/factories/posts';
import { renderScreen } from '../../../test/renderScreen';
import { FAN_ID, signInAsFan } from '../../../test/session';
import { PostOptionsSheet } from '../../components/community/PostOptionsSheet';
import { PostDetailScreen } from './PostDetailScreen';

function DetailWithOptions(props) {
  return (
    <>
      <PostDetailScreen {...props} />
      <PostOptionsSheet />
    </>
  );
}

async function renderDetail(post) {
  signInAsFan();
  apiMock.onGet(`/posts/${post.id}`).reply(200, post);
  apiMock.onGet('/comments').reply(200, buildPage([]));
  await renderScreen(DetailWithOptions, { params: { postId: post.id } });
}

test('a removed post shows "Post removed"', async () => {
  await renderDetail(buildPost({ status: 'removed', media: [] }));

  expect(await screen.findByText('Post removed')).toBeOnTheScreen();
});

test('a photo opens the viewer at its index', async () => {
  const media = [buildMedia(), buildMedia()];
  await renderDetail(buildPost({ media }));

  fireEvent.press(await screen.findByRole('button', { name: 'View photo 2 of 2 full screen' }));

  expect(screen.UNSAFE_getByType('ImageViewer').props).toMatchObject({
    imageUrls: media.map(image => image.url),
    initialIndex: 1,
  });
});

test.each([
  ['Delete post', 'Report post', { id: FAN_ID }],
  ['Report post', 'Delete post', {}],
])(
  'the options offer "%s" and not "%s" for author %j',
  async (expectedLabel, excludedLabel, author) => {
    await renderDetail(buildPost({ author }));

    fireEvent.press(await screen.findByRole('button', { name: 'Post options' }));

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: excludedLabel })).toBeNull();
  },
);

import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import {
  buildMedia,
  buildPost,
  buildPostDraft,
  createFakeMediaFiles,
} from '../../../test/factories/posts';
import { renderScreen } from '../../../test/renderScreen';
import { FAN_ID, signInAsFan } from '../../../test/session';
import { PostUploadSync } from '../../components/community/PostUploadSync';
import { getPostDraft } from '../../stores/postDraftStore';
import { usePostUploadStore } from '../../stores/postUploadStore';
import { endSession, expireSession } from '../../stores/sessionStore';
import { CommunityScreen } from './CommunityScreen';

const post = buildPost({ status: 'uploading', media: [] });
let mediaFiles;

function CommunityWithUploads() {
  return (
    <>
      <CommunityScreen />
      <PostUploadSync />
    </>
  );
}

beforeEach(() => {
  signInAsFan();
  mediaFiles = createFakeMediaFiles();
  const replyWithUpload = () => [200, { key: buildMedia().key, uploadUrl: 'https://s3.example' }];
  apiMock.onGet('/posts').reply(200, buildPage([buildPost()]));
  apiMock.onPost(/^\/media\/(uploads|\w+\/upload-url)$/).reply(replyWithUpload);
  apiMock.onPost(/confirm$/).reply(200, buildMedia());
  apiMock.onPost('/posts').reply(201, post);
});

async function renderWithUpload(fields = {}) {
  const draft = buildPostDraft();
  const upload = { clientPostId: 'draft-1', userId: FAN_ID, draft, confirmedFileCount: 0 };
  usePostUploadStore.setState({ uploads: [{ ...upload, ...fields }] });
  await renderScreen(CommunityWithUploads, { adapters: { mediaFiles } });
}

/** Resolves to the options of a PUT that never ends. */
async function renderWithStalledPut() {
  mediaFiles.putFile.mockReturnValue(new Promise(() => {}));
  await renderWithUpload();
  await waitFor(() => expect(mediaFiles.putFile).toHaveBeenCalled());
  return mediaFiles.putFile.mock.lastCall[2];
}

test('the progress counts the sent bytes of all files', async () => {
  const { onProgress } = await renderWithStalledPut();

  act(() => onProgress(500));

  expect(screen.getByText('Posting… 25%')).toBeOnTheScreen();
});

test('going offline aborts the transfer', async () => {
  const { signal } = await renderWithStalledPut();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Upload stopped')).toBeOnTheScreen();
  expect(signal.aborted).toBe(true);
});

test('Retry sends only the unconfirmed files', async () => {
  apiMock.onPost('/posts').reply(201, { ...post, media: [buildMedia({ key: 'first' })] });
  await renderWithUpload({ mediaKeys: ['first', 'second'], errorCode: 'unreachable' });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await screen.findByText('Your post is live');
  expect(mediaFiles.putFile.mock.calls.map(([file]) => file.name)).toEqual(['second.jpg']);
});

test('an upload starts again when the server has purged its keys', async () => {
  apiMock
    .onPost('/posts')
    .reply(({ data }) =>
      data.includes('purged') ? [422, { code: 'media_unavailable', message: '' }] : [201, post],
    );

  await renderWithUpload({ mediaKeys: ['purged1', 'purged2'] });

  expect(await screen.findByText('Your post is live')).toBeOnTheScreen();
});

test('a rejected file shows the cause', async () => {
  apiMock.onPost(/confirm$/).reply(422, { code: 'too_many_pixels', message: '' });

  await renderWithUpload();

  expect(await screen.findByText(/resolution is too high/)).toBeOnTheScreen();
});

test('a rejected post offers no Retry', async () => {
  await renderWithUpload({ errorCode: 'blocked_term' });

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a failure that Retry can fix also shows its cause', async () => {
  mediaFiles.putFile.mockResolvedValue(503);

  await renderWithUpload();

  expect(await screen.findByText('The upload didn’t finish. Try again.')).toBeOnTheScreen();
});

test('Edit returns a stopped post to the draft with its files', async () => {
  await renderWithUpload({ errorCode: 'unreachable' });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Edit' }));

  expect(getPostDraft(FAN_ID)).toEqual(buildPostDraft());
  expect(mediaFiles.deleteFile).not.toHaveBeenCalled();
});

test('discarding an upload deletes its post on the server', async () => {
  await renderWithStalledPut();
  fireEvent.press(screen.getByRole('button', { name: 'Discard post' }));

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(apiMock.history.delete).toMatchObject([{ url: `/posts/${post.id}` }]));
});

test('the files of a live post are deleted from the phone', async () => {
  await renderWithUpload();

  await screen.findByText('Your post is live');

  expect(mediaFiles.deleteFile.mock.calls).toEqual([['first.jpg'], ['second.jpg']]);
});

test('files that no draft holds are deleted at the start', async () => {
  mediaFiles.listNames.mockResolvedValue(['first.jpg', 'orphan.jpg']);

  await renderWithUpload({ errorCode: 'unreachable' });

  expect(mediaFiles.deleteFile.mock.calls).toEqual([['orphan.jpg']]);
});

test('the upload of another account is neither shown nor sent', async () => {
  await renderWithUpload({ userId: 'another-account' });

  await screen.findByText('Encore night');

  expect(screen.queryByText(/Posting/)).toBeNull();
  expect(apiMock.history.post).toEqual([]);
});

test.each([
  ['sign-out drops', endSession, 0],
  ['an expired session keeps', expireSession, 1],
])('%s the upload', async (_title, terminateSession, expectedCount) => {
  await renderWithStalledPut();

  act(terminateSession);

  expect(usePostUploadStore.getState().uploads).toHaveLength(expectedCount);
});

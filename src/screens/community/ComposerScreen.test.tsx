import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  buildLocalFile,
  buildPostDraft,
  createFakeMediaFiles,
} from '../../../test/factories/posts';
import { renderScreen } from '../../../test/renderScreen';
import { FAN_ID, signInAsFan } from '../../../test/session';
import { CodedError } from '../../services/api/errors';
import { LIMITS } from '../../services/api/limits';
import { EMPTY_DRAFT, getPostDraft, savePostDraft } from '../../stores/postDraftStore';
import { usePostUploadStore } from '../../stores/postUploadStore';
import { ComposerScreen } from './ComposerScreen';

async function renderComposer(draft = EMPTY_DRAFT, params) {
  const mediaFiles = createFakeMediaFiles();
  signInAsFan();
  savePostDraft(FAN_ID, draft);
  await renderScreen(ComposerScreen, { adapters: { mediaFiles }, params });
  return mediaFiles;
}

const pressButton = name => fireEventAsync.press(screen.getByRole('button', { name }));
const listDraftFileNames = () => getPostDraft(FAN_ID).files.map(file => file.name);

test('Post moves the draft to the upload queue', async () => {
  await renderComposer(buildPostDraft());

  await pressButton('Post');

  expect(usePostUploadStore.getState().uploads).toMatchObject([{ draft: buildPostDraft() }]);
  expect(getPostDraft(FAN_ID)).toEqual(EMPTY_DRAFT);
});

test.each([
  ['Add at least one photo or a video', { files: [] }],
  ['Tag at least one artist', { artistIds: [] }],
  ['Keep it to 2,000 characters', { caption: 'a'.repeat(2_001) }],
  ['Use up to 30 hashtags.', { hashtagText: [...Array(32).keys()].join(' tag') }],
])('an invalid draft is rejected with "%s"', async (message, fields) => {
  await renderComposer(buildPostDraft(fields));

  await pressButton('Post');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(usePostUploadStore.getState().uploads).toEqual([]);
});

test('a typed caption is saved in the draft', async () => {
  await renderComposer();

  fireEvent.changeText(screen.getByLabelText('Caption'), 'Front row');

  expect(getPostDraft(FAN_ID).caption).toBe('Front row');
});

test('a photo moves earlier', async () => {
  await renderComposer(buildPostDraft());

  await pressButton('Move photo 2 earlier');

  expect(listDraftFileNames()).toEqual(['second.jpg', 'first.jpg']);
});

test('a photo is removed', async () => {
  await renderComposer(buildPostDraft());

  await pressButton('Remove photo 1');

  expect(listDraftFileNames()).toEqual(['second.jpg']);
});

test('a photo that is removed while others load stays removed', async () => {
  const mediaFiles = await renderComposer(buildPostDraft());
  let resolvePick;
  mediaFiles.pickFiles.mockReturnValue(new Promise(resolve => (resolvePick = resolve)));
  fireEvent.press(screen.getByRole('button', { name: 'Add photos' }));
  await pressButton('Remove photo 1');

  await act(async () => resolvePick([buildLocalFile('third.jpg')]));

  expect(listDraftFileNames()).toEqual(['second.jpg', 'third.jpg']);
});

test('the picker is limited to the photos that still fit', async () => {
  const mediaFiles = await renderComposer(buildPostDraft());

  await pressButton('Add photos');

  expect(mediaFiles.pickFiles).toHaveBeenCalledWith('image', 8);
});

test.each([
  ['Videos can be up to 60 seconds long.', { durationSeconds: 61 }],
  ['Videos can be up to 100 MB.', { byteCount: LIMITS.videoBytes + 1 }],
])('a video over a limit is refused with "%s"', async (message, fields) => {
  const mediaFiles = await renderComposer();
  mediaFiles.pickFiles.mockResolvedValue([buildLocalFile('a.mp4', { kind: 'video', ...fields })]);

  await pressButton('Add a video');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listDraftFileNames()).toEqual([]);
});

test('denied photo access offers to open Settings', async () => {
  const mediaFiles = await renderComposer();
  mediaFiles.pickFiles.mockRejectedValue(new CodedError('photo_access_denied'));
  await pressButton('Add photos');

  await pressButton('Open Settings');

  expect(screen.getByText('Allow photo access in Settings')).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a draft is discarded after confirmation', async () => {
  await renderComposer(buildPostDraft());
  fireEvent.press(screen.getByRole('button', { name: 'Discard draft' }));

  await pressButton('Discard');

  expect(getPostDraft(FAN_ID)).toEqual(EMPTY_DRAFT);
});

test('the hashtag parameter is added to those of the draft', async () => {
  await renderComposer(buildPostDraft({ hashtagText: '#encore' }), { hashtag: 'fancam' });

  expect(screen.getByLabelText('Hashtags')).toHaveDisplayValue('#encore #fancam');
});

test('a suspension replaces the form', async () => {
  signInAsFan({ suspensionReason: 'Spam' });

  await renderScreen(ComposerScreen);

  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Caption')).not.toBeOnTheScreen();
});

import { act, screen, userEvent } from '@testing-library/react-native';
import { captureRef } from 'react-native-view-shot';
import { buildEvent } from '../../../test/factories/events';
import { buildPost } from '../../../test/factories/posts';
import { renderScreen } from '../../../test/renderScreen';
import { openShareCard } from '../../stores/shareCardStore';
import { BrandedImageSheet } from './BrandedImageSheet';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PNG_DATA_URI = 'data:image/png;base64,iVBORw0KGgo=';

async function renderShareCard(subject) {
  const { adapters } = await renderScreen(BrandedImageSheet);
  await act(async () => openShareCard(subject));
  return adapters;
}

test('the image carries the wordmark', async () => {
  await renderShareCard({ event: buildEvent() });

  expect(screen.getByText('Fanchant')).toBeOnTheScreen();
});

test('a countdown states the Korean time, whatever the time zone of the phone', async () => {
  const event = buildEvent({ date: '2027-03-12', startsAt: '2027-03-12T04:00:00Z' });

  await renderShareCard({ event });

  expect(screen.getByText('Mar 12, 1:00 PM KST')).toBeOnTheScreen();
});

test('a post credits its author', async () => {
  await renderShareCard({ post: buildPost({ author: { handle: 'front_row' } }) });

  expect(screen.getByText('@front_row')).toBeOnTheScreen();
});

test('Share image passes the captured PNG to the share sheet', async () => {
  captureRef.mockResolvedValue(PNG_DATA_URI);
  const { sharing } = await renderShareCard({ event: buildEvent() });

  await userEvent.press(screen.getByRole('button', { name: 'Share image' }));

  expect(sharing.shareImage).toHaveBeenCalledWith(PNG_DATA_URI);
});

test('a failed capture shows an error', async () => {
  captureRef.mockRejectedValue(new Error('the view has no size'));
  await renderShareCard({ event: buildEvent() });

  await userEvent.press(screen.getByRole('button', { name: 'Share image' }));

  expect(await screen.findByText('Couldn’t share that image')).toBeOnTheScreen();
});

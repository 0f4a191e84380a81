import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

// Share.open rejects on a cancellation unless failOnCancel is false.
function cancelShareSheet({ failOnCancel = true }) {
  return failOnCancel ? Promise.reject(new Error('User did not share')) : Promise.resolve({});
}

test('a link is shared with its title', async () => {
  await sharing.shareLink({ title: 'Encore', url: 'https://news.example/encore' });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'Encore', url: 'https://news.example/encore' }),
  );
});

test('a cancellation is not an error', async () => {
  Share.open.mockImplementation(cancelShareSheet);

  await expect(sharing.shareLink({ title: '', url: '' })).resolves.toBeUndefined();
});

test('an image is shared as a PNG file', async () => {
  await sharing.shareImage('data:image/png;base64,AAAA');

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'data:image/png;base64,AAAA', type: 'image/png' }),
  );
});

test('the file name has its extension on iOS', async () => {
  await sharing.shareImage('data:image/png;base64,AAAA');

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ filename: 'fanchant.png' }));
});

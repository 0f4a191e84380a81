import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { ImageViewer } from './ImageViewer';

const imageUrls = ['https://media.example/1.jpg', 'https://media.example/2.jpg'];
const onClose = jest.fn();

// Jest's image loader lacks this method.
jest
  .spyOn(Image, 'getSizeWithHeaders')
  .mockImplementation((_uri, _headers, onSize) => onSize(4, 3));

beforeEach(() =>
  renderAsync(<ImageViewer imageUrls={imageUrls} initialIndex={1} onClose={onClose} />),
);

test('the viewer opens at initialIndex', () => {
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

test('Close calls onClose', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalled();
});

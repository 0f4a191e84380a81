import { fireEvent, render, screen } from '@testing-library/react-native';
import { VideoEmbed } from './VideoEmbed';

jest.mock('expo-application', () => ({ applicationId: 'app.fanchant' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const onError = jest.fn();

beforeEach(() => {
  render(<VideoEmbed embedUrl="https://video.example/embed/1" title="Encore" onError={onError} />);
});

test('the request identifies the app in its Referer', () => {
  expect(screen.getByLabelText('Encore').props.source.headers).toEqual({
    Referer: 'https://app.fanchant',
  });
});

test('an HTTP error is reported', () => {
  fireEvent(screen.getByLabelText('Encore'), 'httpError');

  expect(onError).toHaveBeenCalled();
});

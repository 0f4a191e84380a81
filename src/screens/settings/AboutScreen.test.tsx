import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { renderScreen } from '../../../test/renderScreen';
import { AboutScreen } from './AboutScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

test.each([
  [/kpop\.daisuki\.com\.br/, 'https://kpop.daisuki.com.br/'],
  [/CC BY-SA 4\.0/, 'https://creativecommons.org/licenses/by-sa/4.0/'],
])('the music video credit %s opens %s', async (name, expectedUrl) => {
  await renderScreen(AboutScreen);

  fireEvent.press(screen.getByRole('link', { name }));

  expect(openBrowserAsync).toHaveBeenCalledWith(expectedUrl);
});

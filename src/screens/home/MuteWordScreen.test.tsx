import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { MuteWordScreen } from './MuteWordScreen';

test('a hashtag without a word is rejected beside the field', async () => {
  signInAsFan();
  await renderScreen(MuteWordScreen);
  await userEvent.type(screen.getByLabelText('Word or phrase'), '#');

  await userEvent.press(screen.getByRole('button', { name: 'Mute' }));

  expect(await screen.findByText('Enter a word or phrase')).toBeOnTheScreen();
});

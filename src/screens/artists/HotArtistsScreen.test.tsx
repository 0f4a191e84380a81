import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import { useGuestStore } from '../../stores/guestStore';
import { HotArtistsScreen } from './HotArtistsScreen';

test('a row’s switch follows its artist', async () => {
  await renderScreen(HotArtistsScreen);

  fireEvent.press(await screen.findByRole('switch', { name: 'Follow BTS' }));

  expect(useGuestStore.getState().artistIds).toEqual(['bts']);
});

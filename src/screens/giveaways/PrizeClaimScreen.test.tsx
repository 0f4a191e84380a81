import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { PrizeClaimScreen } from './PrizeClaimScreen';

async function submitDetails(phoneNumber) {
  await renderScreen(PrizeClaimScreen, { params: { giveawayId: 'signed-album' } });
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Alex Sample');
  fireEvent.changeText(screen.getByLabelText('Address'), '12 Example Street');
  fireEvent.changeText(screen.getByLabelText('Country'), 'Canada');
  fireEvent.changeText(screen.getByLabelText('Phone number'), phoneNumber);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('an invalid phone number is not sent', async () => {
  await submitDetails('call me');

  expect(await screen.findByText(/^Enter a phone number/)).toBeOnTheScreen();
  expect(apiMock.history.put).toEqual([]);
});

test('a late claim explains the refusal and keeps the input', async () => {
  apiMock.onPut().reply(409, { code: 'giveaway_claim_closed', message: '' });

  await submitDetails('+1 555 0142');

  expect(await screen.findByText(/can no longer be claimed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12 Example Street')).toBeOnTheScreen();
});

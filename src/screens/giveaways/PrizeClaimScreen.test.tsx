import { fireEvent, screen, waitFor } from '@testing-library/react-native';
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

test('a pasted phone number is normalized before it is sent', async () => {
  await submitDetails('\u202A(555) 010\u20110199\u202C');

  await waitFor(() => expect(apiMock.history.put).toHaveLength(1));
  expect(JSON.parse(apiMock.history.put[0].data).phoneNumber).toBe('(555) 010-0199');
});

test('a rejected claim keeps the input', async () => {
  apiMock.onPut().reply(409, { code: 'giveaway_claim_closed', message: '' });

  await submitDetails('+1 555 0142');

  await screen.findByText(/can no longer be claimed/);
  expect(screen.getByDisplayValue('12 Example Street')).toBeOnTheScreen();
});

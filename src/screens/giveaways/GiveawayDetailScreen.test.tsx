import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { buildDrawnGiveaway, buildGiveaway } from '../../../test/factories/discover';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { getEntryReceipt } from '../../stores/entryReceiptStore';
import { GiveawayDetailScreen } from './GiveawayDetailScreen';

const ownTicket = '7K3QD-9XM2A';
const openGiveaway = buildGiveaway();
const path = `/giveaways/${openGiveaway.id}`;

async function renderGiveaway(giveaway) {
  apiMock.onGet(`/giveaways/${giveaway.id}`).reply(200, giveaway);
  await renderScreen(GiveawayDetailScreen, { params: { giveawayId: giveaway.id } });
  await screen.findByText(giveaway.title);
}

async function enterOpenGiveaway() {
  signInAsFan();
  apiMock.onPost(`${path}/entries`).reply(201, { ...openGiveaway, ownTicket });
  await renderGiveaway(openGiveaway);
  fireEvent.press(screen.getByRole('button', { name: 'Enter' }));
  await screen.findByRole('button', { name: 'Already entered' });
}

test('entering shows the ticket', async () => {
  await enterOpenGiveaway();

  expect(screen.getByText(ownTicket)).toBeOnTheScreen();
});

test('entering saves a receipt for verification', async () => {
  await enterOpenGiveaway();

  expect(getEntryReceipt(openGiveaway.id)).toEqual({ ownTicket, seedHash: openGiveaway.seedHash });
});

test('an entry from another phone shows as already entered', async () => {
  signInAsFan();
  await renderGiveaway(openGiveaway);
  apiMock.onPost(`${path}/entries`).reply(409, { code: 'giveaway_already_entered', message: '' });
  apiMock.onGet(path).reply(200, { ...openGiveaway, ownTicket });

  fireEvent.press(screen.getByRole('button', { name: 'Enter' }));

  expect(await screen.findByRole('button', { name: 'Already entered' })).toBeOnTheScreen();
});

test('a guest is asked to sign in', async () => {
  await renderGiveaway(openGiveaway);

  fireEvent.press(screen.getByRole('button', { name: 'Enter' }));

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('Enter is disabled offline', async () => {
  await renderGiveaway(openGiveaway);

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Enter' })).toBeDisabled();
});

test('an editor cannot enter', async () => {
  signInAsFan({ role: 'editor' });

  await renderGiveaway(openGiveaway);

  expect(await screen.findByRole('button', { name: 'Editors can’t enter' })).toBeDisabled();
});

test('an open giveaway past its end shows as closed', async () => {
  await renderGiveaway(buildGiveaway({ endsAt: '2026-01-01T00:00:00Z' }));

  expect(screen.getByText('Entries are closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Enter' })).toBeNull();
});

test.each([
  ['pending', 'You won!'],
  ['claimed', 'Prize claimed'],
  ['sent', 'Your prize is on its way'],
  ['expired', 'The time to claim ran out'],
  ['excluded', 'Your ticket was skipped'],
])('an award that is %s reads "%s"', async (status, expectedText) => {
  const ownAward = { status, claimDeadline: '2027-01-15T12:00:00Z' };

  await renderGiveaway(buildDrawnGiveaway({ ownTicket, ownAward }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

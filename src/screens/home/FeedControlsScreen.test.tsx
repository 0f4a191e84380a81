import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { getFeedControlsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../services/api/queryClient';
import { FeedControlsScreen } from './FeedControlsScreen';

const DEFAULT_CONTROLS = { groupsStories: false, officialOnlyArtistIds: [], mutes: [] };

/** Returns a function that answers the pending PATCH with a status. */
async function turnOnStoryGrouping() {
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  apiMock.onGet('/feed-controls').reply(200, DEFAULT_CONTROLS);
  apiMock.onPatch('/feed-controls').reply(() => response);
  signInAsFan();
  await renderScreen(FeedControlsScreen);
  const groupingSwitch = await screen.findByRole('switch', { name: 'Show each story once' });
  await act(async () => fireEvent(groupingSwitch, 'valueChange', true));
  return status => act(async () => resolveResponse([status]));
}

test('a switch turns on before the server answers', async () => {
  await turnOnStoryGrouping();

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('a change that fails after the screen has closed is reverted', async () => {
  const sendResponse = await turnOnStoryGrouping();
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  await sendResponse(500);

  const { queryKey } = getFeedControlsOptions();
  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toEqual(DEFAULT_CONTROLS));
});

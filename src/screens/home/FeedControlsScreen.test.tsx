import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { getFeedControlsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../services/api/queryClient';
import { FeedControlsScreen } from './FeedControlsScreen';

const DEFAULT_CONTROLS = { groupsStories: false, officialOnlyArtistIds: [], mutes: [] };
const { queryKey } = getFeedControlsOptions();

/** Returns a function that answers the pending requests of handler with a status and a body. */
function deferResponse(handler) {
  let resolveResponse;
  const response = new Promise(resolve => (resolveResponse = resolve));
  handler.reply(() => response);
  return (...reply) => act(async () => resolveResponse(reply));
}

function turnOnStoryGrouping() {
  return act(async () =>
    fireEvent(screen.getByRole('switch', { name: 'Show each story once' }), 'valueChange', true),
  );
}

beforeEach(async () => {
  apiMock.onGet('/feed-controls').reply(200, DEFAULT_CONTROLS);
  signInAsFan();
  await renderScreen(FeedControlsScreen);
  await screen.findByText('Show each story once');
});

test('a switch turns on before the server answers', async () => {
  deferResponse(apiMock.onPatch('/feed-controls'));

  await turnOnStoryGrouping();

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('a change that fails after the screen has closed is reverted', async () => {
  const sendResponse = deferResponse(apiMock.onPatch('/feed-controls'));
  await turnOnStoryGrouping();
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  await sendResponse(500);

  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toEqual(DEFAULT_CONTROLS));
});

test('a refetch that started before a change does not revert it', async () => {
  apiMock.onPatch('/feed-controls').reply(200, { ...DEFAULT_CONTROLS, groupsStories: true });
  const sendResponse = deferResponse(apiMock.onGet('/feed-controls'));
  const pendingRefetch = queryClient.refetchQueries({ queryKey });
  await turnOnStoryGrouping();

  await sendResponse(200, DEFAULT_CONTROLS);
  await pendingRefetch;

  expect(queryClient.getQueryData(queryKey).groupsStories).toBe(true);
});

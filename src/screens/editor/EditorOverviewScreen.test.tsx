import { fireEvent, screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { getCurrentRoute, renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { EditorOverviewScreen } from './EditorOverviewScreen';

async function renderOverview(fields) {
  signInAsFan({ role: 'editor' });
  apiMock.onGet('/editor/overview').reply(200, {
    reportedTargetCount: 0,
    failingSourceCount: 0,
    giveawaysToDrawCount: 0,
    prizesToSendCount: 0,
    weekWithoutGiveaway: null,
    ...fields,
  });
  await renderScreen(EditorOverviewScreen);
}

test('a fan is told that the screen is for editors', async () => {
  signInAsFan();

  await renderScreen(EditorOverviewScreen);

  expect(await screen.findByText('For editors only')).toBeOnTheScreen();
});

test('the Failing sources tile opens the failing filter', async () => {
  await renderOverview({ failingSourceCount: 2 });

  fireEvent.press(await screen.findByRole('button', { name: 'Failing sources: 2' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'EditorSources', params: { status: 'failing' } });
});

test('a week without a giveaway is named by its Monday', async () => {
  await renderOverview({ weekWithoutGiveaway: '2027-01-11' });

  expect(await screen.findByText('No giveaway in the week of Jan 11')).toBeOnTheScreen();
});

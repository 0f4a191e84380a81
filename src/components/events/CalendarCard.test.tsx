import { fireEvent, screen } from '@testing-library/react-native';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { setDate } from 'date-fns/setDate';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildEvent } from '../../../test/factories/events';
import { renderScreen } from '../../../test/renderScreen';
import { listEventsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../services/api/queryClient';
import { formatIsoDate } from '../../services/events/eventTimes';
import { CalendarCard } from './CalendarCard';

async function renderCalendar(eventDate) {
  apiMock.onGet('/events').reply(200, buildPage([buildEvent({ date: formatIsoDate(eventDate) })]));
  await renderScreen(CalendarCard);
}

test('My artists is empty for a fan who follows nobody', async () => {
  await renderCalendar(new Date());

  expect(await screen.findByText(/^Nothing this month/)).toBeOnTheScreen();
});

test('All artists lists the event of an artist who is not followed', async () => {
  await renderCalendar(new Date());

  fireEvent.press(screen.getByText('All artists'));

  expect(await screen.findByText('TWICE comeback')).toBeOnTheScreen();
});

test('an empty month offers all artists', async () => {
  await renderCalendar(new Date());

  fireEvent.press(await screen.findByRole('button', { name: 'Show all artists' }));

  expect(await screen.findByText('TWICE comeback')).toBeOnTheScreen();
});

test('Retry reloads a month that failed', async () => {
  apiMock.onGet('/events').reply(503);
  await renderScreen(CalendarCard);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  apiMock.onGet('/events').reply(200, buildPage([]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Nothing this month.')).toBeOnTheScreen();
});

test('a day without events leads to the next day that has one', async () => {
  await renderCalendar(setDate(addMonths(new Date(), 1), 20));
  fireEvent.press(screen.getByText('All artists'));
  fireEvent.press(screen.getByLabelText('Next month'));

  fireEvent.press(await screen.findByText(/^Next: \w+ 20$/));

  expect(await screen.findByText('TWICE comeback')).toBeOnTheScreen();
});

test('returning to the current month selects today', async () => {
  await renderCalendar(new Date());
  fireEvent.press(screen.getByLabelText('Next month'));

  fireEvent.press(screen.getByLabelText('Previous month'));

  expect(await screen.findByText(format(new Date(), 'EEEE, MMMM d'))).toBeOnTheScreen();
});

test('a month that was stored two months ago is removed', async () => {
  const queryKey = listEventsQueryKey({ query: { from: '2020-01-01', to: '2020-01-31' } });
  const updatedAt = addMonths(new Date(), -2).getTime();
  queryClient.setQueryData(queryKey, buildPage([]), { updatedAt });

  await renderCalendar(new Date());

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildEvent } from '../../../test/factories/events';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { queryClient } from '../../services/api/queryClient';
import { addReminder } from '../../stores/reminderStore';
import { endSession } from '../../stores/sessionStore';
import { ReminderBell } from './ReminderBell';
import { ReminderSync } from './ReminderSync';

const event = buildEvent();

function BellWithSync() {
  return (
    <>
      <ReminderBell event={event} />
      <ReminderSync />
    </>
  );
}

async function renderBell({ isPermitted = true } = {}) {
  const reminderScheduler = {
    requestPermission: async () => isPermitted,
    replaceReminders: jest.fn(async () => {}),
  };
  await renderScreen(BellWithSync, { adapters: { reminderScheduler } });

  return function expectPendingReminders(expected) {
    return waitFor(() => {
      expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0);
      expect(reminderScheduler.replaceReminders.mock.lastCall[0]).toMatchObject(expected);
    });
  };
}

test('a guest’s bell schedules a reminder', async () => {
  apiMock.onGet('/events/lookup').reply(200, buildPage([event]));
  const expectPendingReminders = await renderBell();

  fireEvent.press(screen.getByRole('switch'));

  await expectPendingReminders([{ eventId: event.id }]);
});

test('a denied permission offers Settings', async () => {
  await renderBell({ isPermitted: false });

  fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('a reminder follows its event to another date', async () => {
  addReminder(event);
  apiMock.onGet('/events/lookup').reply(200, buildPage([{ ...event, date: '2099-04-02' }]));

  const expectPendingReminders = await renderBell();

  await expectPendingReminders([{ firesAt: new Date('2099-04-02T09:00') }]);
});

test('the reminder of a deleted event is cancelled', async () => {
  addReminder(event);
  apiMock.onGet('/events/lookup').reply(200, buildPage([]));

  const expectPendingReminders = await renderBell();

  await expectPendingReminders([]);
});

test('a failed lookup keeps the reminder', async () => {
  addReminder(event);
  apiMock.onGet('/events/lookup').reply(404);

  const expectPendingReminders = await renderBell();

  await expectPendingReminders([{ eventId: event.id }]);
});

test('signing out cancels every reminder', async () => {
  signInAsFan();
  addReminder(event);
  apiMock.onGet('/events/lookup').reply(200, buildPage([event]));
  const expectPendingReminders = await renderBell();

  await act(async () => endSession());

  await expectPendingReminders([]);
});

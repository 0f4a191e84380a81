import { act, screen, userEvent } from '@testing-library/react-native';
import { apiMock, buildPage } from '../../../test/apiMock';
import { buildContentItem } from '../../../test/factories/content';
import { buildUserSummary } from '../../../test/factories/userSummaries';
import { renderScreen } from '../../../test/renderScreen';
import { signInAsFan } from '../../../test/session';
import { openReportSheet, openShareSheet } from '../../stores/engagementSheetStore';
import { EngagementSheets } from './EngagementSheets';

const item = buildContentItem();
const { id } = item;

async function sendSpamReport() {
  await renderScreen(EngagementSheets);
  act(() => openReportSheet({ targetType: 'content', targetId: id }));
  await userEvent.press(screen.getByRole('radio', { name: /Spam/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Send report' }));
}

test.each([
  ['an item', item, item.url],
  ['an article', { ...item, sourceType: 'editorial' }, `https://api.example/open/articles/${id}`],
  ['a post', { id, author: buildUserSummary() }, `https://api.example/open/posts/${id}`],
])('shares the link of %s', async (_name, target, url) => {
  const { adapters } = await renderScreen(EngagementSheets);
  act(() => openShareSheet(target));

  await userEvent.press(screen.getByRole('button', { name: 'Share via…' }));

  expect(adapters.sharing.shareLink).toHaveBeenCalledWith(expect.objectContaining({ url }));
});

test('does not recommend to the same fan twice', async () => {
  const user = buildUserSummary();
  const recipients = buildPage([{ id: user.id, user, isRecommended: true }]);
  apiMock.onGet('/recommendations/recipients').reply(200, recipients);
  signInAsFan();
  await renderScreen(EngagementSheets);
  act(() => openShareSheet(item));

  await userEvent.press(await screen.findByRole('button', { name: 'Recommended to @nova_jay' }));

  expect(apiMock.history.post).toEqual([]);
});

test('reports the target with the chosen reason', async () => {
  const body = { targetType: 'content', targetId: id, reason: 'spam' };
  apiMock.onPost('/reports', body).reply(201, { ...body, id, reporterId: id, status: 'open' });

  await sendSpamReport();

  expect(await screen.findByText(/Report sent/)).toBeOnTheScreen();
});

test('keeps the reason after a failed report', async () => {
  apiMock.onPost('/reports').networkError();

  await sendSpamReport();

  await screen.findByText('Check your connection and try again.');
  expect(screen.getByRole('radio', { name: /Spam/ })).toBeChecked();
});

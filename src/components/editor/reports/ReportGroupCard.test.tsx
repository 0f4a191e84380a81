import { fireEvent, screen } from '@testing-library/react-native';
import { getCurrentRoute, renderScreen } from '../../../../test/renderScreen';
import { ReportGroupCard } from './ReportGroupCard';

const targetId = '00000000-0000-4000-8000-000000000001';

function renderCard(fields) {
  const group = {
    id: targetId,
    targetId,
    status: 'open',
    createdAt: '2027-01-08T09:00:00Z',
    reportCount: 1,
    reasons: ['other'],
    author: null,
    isAuthorSuspended: false,
    snapshotTexts: ['Reported text'],
    snapshotThumbUrl: null,
    snapshotMedia: [],
    ...fields,
  };
  return renderScreen(() => <ReportGroupCard group={group} />);
}

test('a reported feed item opens from its card', async () => {
  await renderCard({ targetType: 'content' });

  fireEvent.press(screen.getByRole('button', { name: 'Open item' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'ContentDetail', params: { itemId: targetId } });
});

test('a reported message has no link to its conversation', async () => {
  await renderCard({ targetType: 'message' });

  expect(screen.queryByRole('button', { name: /^Open/ })).toBeNull();
});

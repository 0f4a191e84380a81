import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildContentItem } from '../../../../test/factories/content';
import { renderScreen } from '../../../../test/renderScreen';
import { signInAsFan } from '../../../../test/session';
import { queryClient } from '../../../services/api/queryClient';
import { EditorItemMenu } from './EditorItemMenu';

const item = buildContentItem();
const ItemMenu = () => <EditorItemMenu item={item} />;

test('a fan has no menu', async () => {
  signInAsFan();

  await renderScreen(ItemMenu);

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByRole('button', { name: 'Editor actions' })).toBeNull();
});

test('an item without a story cannot be split', async () => {
  signInAsFan({ role: 'editor' });
  await renderScreen(ItemMenu);

  fireEvent.press(await screen.findByRole('button', { name: 'Editor actions' }));

  await screen.findByText('Hide item');
  expect(screen.queryByText('Split from story')).toBeNull();
});

import { renderAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { ListCell, RecyclingList } from './RecyclingList';

const renderList = data => <RecyclingList data={data} renderItem={() => null} />;

test('a late layout event of a removed row is ignored', async () => {
  await renderAsync(renderList(['first', 'second']));
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell)[1].findByType(View).props;

  await screen.rerenderAsync(renderList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 1, height: 1 } } })).not.toThrow();
});

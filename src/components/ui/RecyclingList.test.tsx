import { renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text, View } from 'react-native';
import { ListCell, RecyclingList } from './RecyclingList';

/** Throws errorMessage on every render after rowCount has dropped, until it is mounted again. */
function ShrinkSensitiveRow({ label, rowCount, errorMessage }) {
  const [initialRowCount] = useState(rowCount);
  if (errorMessage && rowCount < initialRowCount) throw new Error(errorMessage);
  return <Text>{label}</Text>;
}

function buildList(labels, errorMessage?) {
  return (
    <RecyclingList
      data={labels}
      renderItem={({ item }) => (
        <ShrinkSensitiveRow label={item} rowCount={labels.length} errorMessage={errorMessage} />
      )}
    />
  );
}

beforeEach(async () => {
  // React logs each render error.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderAsync(buildList(['first', 'second']));
});

test('a late layout event of a removed row is ignored', async () => {
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell)[1].findByType(View).props;

  await screen.rerenderAsync(buildList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 1, height: 1 } } })).not.toThrow();
});

test('the list recovers from a stale row in a render', async () => {
  await screen.rerenderAsync(buildList(['first'], 'index out of bounds, not enough layouts'));

  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('any other render error propagates', async () => {
  const rendering = screen.rerenderAsync(buildList(['first'], 'row failed'));

  await expect(rendering).rejects.toThrow('row failed');
});

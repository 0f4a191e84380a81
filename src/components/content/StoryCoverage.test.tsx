import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { buildContentItem } from '../../../test/factories/content';
import { renderScreen } from '../../../test/renderScreen';
import { StoryCoverage } from './StoryCoverage';

test.each([
  { hasOfficialSource: true, expected: 'Includes an official source' },
  { hasOfficialSource: false, expected: 'No official source yet' },
])('the coverage says $expected', async ({ hasOfficialSource, expected }) => {
  const item = buildContentItem({ additionalSourceCount: 1 });
  const items = [item, buildContentItem()];
  apiMock.onGet(`/content/${item.id}/coverage`).reply(200, { items, hasOfficialSource });

  await renderScreen(() => <StoryCoverage item={item} />);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('an item without a story requests no coverage', async () => {
  await renderScreen(() => <StoryCoverage item={buildContentItem()} />);

  expect(apiMock.history.get).toEqual([]);
});

import { buildContentItem } from '../../../test/factories/content';
import { applyFeedControls } from './applyFeedControls';

const newsItem = buildContentItem({ title: 'A Spoiler', sourceId: 'wire' });
const officialItem = buildContentItem({ title: 'Teaser', sourceType: 'official' });

function filterItems(controls) {
  const defaults = { mutes: [], officialOnlyArtistIds: [] };
  return applyFeedControls(
    [newsItem, officialItem],
    ['twice'],
    { ...defaults, ...controls },
    new Date('2027-01-08'),
  );
}

test('a muted word hides a stored item', () => {
  expect(filterItems({ mutes: [{ wordPattern: 'spoiler' }] })).toEqual([officialItem]);
});

test('a muted source hides a stored item', () => {
  expect(filterItems({ mutes: [{ sourceId: 'wire' }] })).toEqual([officialItem]);
});

test('an expired mute hides nothing', () => {
  const mute = { sourceId: 'wire', expiresAt: '2027-01-07T00:00:00Z' };

  expect(filterItems({ mutes: [mute] })).toEqual([newsItem, officialItem]);
});

test('official only hides the other stored items', () => {
  expect(filterItems({ officialOnlyArtistIds: ['twice'] })).toEqual([officialItem]);
});

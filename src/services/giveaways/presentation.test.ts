import { buildDrawnGiveaway, buildGiveaway } from '../../../test/factories/discover';
import { formatTimeLeft, selectFeaturedGiveaways } from './presentation';

test.each([
  ['2027-01-11T02:30:00Z', '2d 14h'],
  ['2027-01-08T15:20:00Z', '3h 20m'],
  ['2027-01-08T12:00:20Z', '1m'],
])('the time left until %s is %s', (deadline, expected) => {
  expect(formatTimeLeft(deadline, new Date('2027-01-08T12:00:00Z'))).toBe(expected);
});

test('a prize to claim precedes open and closed giveaways', () => {
  const [endsLater, endsSooner] = [buildGiveaway(), buildGiveaway()];
  const closed = buildGiveaway({ status: 'closed' });
  const won = buildDrawnGiveaway({ ownAward: { status: 'pending' } });

  const featured = selectFeaturedGiveaways([
    endsLater,
    endsSooner,
    closed,
    won,
    buildDrawnGiveaway(),
  ]);

  expect(featured).toEqual([won, endsSooner, endsLater, closed]);
});

test('the latest result is featured between giveaways', () => {
  const latest = buildDrawnGiveaway();

  expect(selectFeaturedGiveaways([latest, buildDrawnGiveaway()])).toEqual([latest]);
});

import { formatCount, formatQuantity } from './numbers';

test.each([
  [999, '999'],
  [1_000, '1K'],
  [2_450, '2.4K'],
  [999_999, '999K'],
  [1_200_000, '1.2M'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test('formatQuantity uses the singular for one only', () => {
  expect([0, 1].map(count => formatQuantity(count, 'fan'))).toEqual(['0 fans', '1 fan']);
});

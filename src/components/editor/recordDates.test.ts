import { formatRecordTime } from './recordDates';

const now = new Date('2027-06-01T00:00:00Z');

test('a timestamp of this year shows its time in Korea', () => {
  expect(formatRecordTime('2027-03-12T04:00:00Z', now)).toBe('Mar 12, 1:00 PM KST');
});

test('a timestamp of another year shows that year', () => {
  expect(formatRecordTime('2026-03-12T04:00:00Z', now)).toBe('Mar 12, 2026');
});

import { convertFromKst, convertToKst, formatKstDateTime } from './koreanTime';

test('a UTC evening is the next day in Korea', () => {
  expect(convertToKst('2027-03-13T17:30:00Z')).toEqual({ date: '2027-03-14', time: '02:30' });
});

test('a Korean time converts to UTC', () => {
  expect(convertFromKst({ date: '2027-03-12', time: '13:00' })).toBe('2027-03-12T04:00:00.000Z');
});

test('the formatted time names its zone', () => {
  expect(formatKstDateTime('2027-03-12T04:00:00Z')).toBe('Mar 12, 1:00 PM KST');
});

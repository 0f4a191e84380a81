import {
  formatAlbumLength,
  formatReleaseDate,
  formatTrackLength,
  isReleaseDate,
  parseTrackLength,
} from './albumFormats';

test.each([
  ['2024-05-27', 'May 27, 2024'],
  ['2024-05', 'May 2024'],
  ['2024', '2024'],
  ['', ''],
])('formatReleaseDate(%p) is %p', (releaseDate, expected) => {
  expect(formatReleaseDate(releaseDate)).toBe(expected);
});

test.each(['2023-02-30', '2023-13', '24', 'May 2024'])('%p is not a release date', text => {
  expect(isReleaseDate(text)).toBe(false);
});

test.each([5, 185, 3_725, null])('a length of %p seconds survives a round trip', seconds => {
  expect(parseTrackLength(formatTrackLength(seconds))).toBe(seconds);
});

test('an album’s length is rounded up to a minute', () => {
  expect(formatAlbumLength([200, 170])).toBe('7\u00A0min');
});

test('an album with an unknown track length has no length', () => {
  expect(formatAlbumLength([200, null])).toBe('');
});

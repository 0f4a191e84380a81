import { splitUrls } from './textUrls';

function extractUrls(text) {
  return splitUrls(text).flatMap(segment => segment.url ?? []);
}

test.each([
  ['Watch https://video.example/watch?v=a_B-1&t=9s', 'https://video.example/watch?v=a_B-1&t=9s'],
  ['Https://shop.example', 'Https://shop.example'],
  ['www.shop.example', 'https://www.shop.example'],
  ['video.example/abc', 'https://video.example/abc'],
  ['Seen https://news.example/a?!', 'https://news.example/a'],
  ['(see https://news.example/a).', 'https://news.example/a'],
  ['https://wiki.example/Ive_(group)', 'https://wiki.example/Ive_(group)'],
  ['링크https://wiki.example/w/트와이스😭', 'https://wiki.example/w/트와이스'],
])('"%s" links to %s', (text, expectedUrl) => {
  expect(extractUrls(text)).toEqual([expectedUrl]);
});

test.each([
  'S.E.S. and/or I.O.I',
  'Rated 9.5/10',
  'So funny www.',
  'https://',
  'fanchant://settings',
  'https://shop.example@other.example/login',
])('"%s" has no link', text => {
  expect(extractUrls(text)).toEqual([]);
});

test('the segments join to the original text', () => {
  const text = 'Vote (www.poll.example), then\nhttps://video.example/a!';

  const segments = splitUrls(text);

  expect(segments.map(segment => segment.text).join('')).toBe(text);
});

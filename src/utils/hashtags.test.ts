import { extractHashtags, parseHashtagList, splitHashtags } from './hashtags';

test('hashtags are extracted in any script without duplicates', () => {
  expect(extractHashtags('#뷔 #ลิซ่า #BTS! #bts')).toEqual(['뷔', 'ลิซ่า', 'bts']);
});

test('decomposed Hangul matches composed Hangul', () => {
  expect(extractHashtags('#보라해'.normalize('NFD'))).toEqual(['보라해']);
});

test('hashtags without spaces are separated', () => {
  expect(extractHashtags('❤️#BTS#ARMY')).toEqual(['bts', 'army']);
});

test.each(['debuts at #1', 'https://a.example/page#top', 'C# and F#', 'a&#x27;', '#️⃣'])(
  '"%s" has no hashtag',
  text => {
    expect(extractHashtags(text)).toEqual([]);
  },
);

test('the segments join to the original text', () => {
  const text = '#1 fan of #BTS#ARMY, see a.example/#top ❤️';

  expect(splitHashtags(text).reduce((joined, segment) => joined + segment.text, '')).toBe(text);
});

test('number signs are optional in a list', () => {
  expect(parseHashtagList(' #BTS, comeback#뷔 bts')).toEqual(['bts', 'comeback', '뷔']);
});

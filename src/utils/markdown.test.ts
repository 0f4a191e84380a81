import { parseMarkdown } from './markdown';

function parseSpans(source) {
  return parseMarkdown(source)[0].spans;
}

test('nested formats combine', () => {
  expect(parseSpans('[**tour**](https://news.example)')).toEqual([
    { text: 'tour', isBold: true, url: 'https://news.example' },
  ]);
});

test.each(['<div>a block</div>', 'An <b>inline</b> tag', 'R&B < "pop"', '<kbd>a & b</kbd>'])(
  '%s stays text',
  source => {
    const texts = parseSpans(source).map(span => span.text);

    expect(texts.join('')).toBe(source);
  },
);

test.each(['javascript:void(0)', 'fanchant://settings', 'mailto:desk@news.example', '/relative'])(
  'a link to %s is plain text',
  url => {
    expect(parseSpans(`[label](${url})`)).toEqual([{ text: 'label' }]);
  },
);

test('a hashtag is a span of its own', () => {
  expect(parseSpans('See #ConcertDiary')).toContainEqual({
    text: '#ConcertDiary',
    hashtag: 'concertdiary',
  });
});

test('an image on its own line is a figure', () => {
  expect(parseMarkdown('![Encore](https://media.example/a.jpg)')).toEqual([
    { type: 'image', url: 'https://media.example/a.jpg', caption: 'Encore' },
  ]);
});

test('an image that is not on the web leaves its caption', () => {
  expect(parseSpans('![Encore](file:///a.jpg)')).toEqual([{ text: 'Encore' }]);
});

test('lists nest and keep their first number', () => {
  expect(parseMarkdown('3. Outer\n   - Inner')).toMatchObject([
    { firstNumber: 3, items: [[{ spans: [{ text: 'Outer' }] }, { firstNumber: null }]] },
  ]);
});

import { webUrlSchema } from './webUrls';

test('an address without a scheme gets https', () => {
  expect(webUrlSchema.parse(' news.example/feed ')).toBe('https://news.example/feed');
});

test.each(['', 'two words', 'javascript:alert(1)', 'ftp://news.example'])(
  '%j is rejected',
  text => {
    expect(webUrlSchema.safeParse(text).success).toBe(false);
  },
);

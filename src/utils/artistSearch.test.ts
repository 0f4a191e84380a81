import { filterArtists } from './artistSearch';

const artists = [
  { name: 'Stray Kids', koreanName: '스트레이 키즈', aliases: ['SKZ'] },
  { name: 'The Rose', koreanName: '더로즈', aliases: [] },
  { name: 'Rosé', koreanName: '로제', aliases: [] },
];

const findNames = query => filterArtists(artists, query).map(artist => artist.name);

test.each(['straykids', ' Stray  K', 'skz', '스트레이키즈', '스ㅌ'])(
  '%s finds Stray Kids',
  query => {
    expect(findNames(query)).toEqual(['Stray Kids']);
  },
);

test('a whole name without its accent ranks first', () => {
  expect(findNames('rose')).toEqual(['Rosé', 'The Rose']);
});

test('a symbol is literal text', () => {
  expect(findNames('%')).toEqual([]);
});

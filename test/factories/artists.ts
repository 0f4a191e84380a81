export function buildArtist(fields = {}) {
  return {
    id: 'twice',
    name: 'TWICE',
    type: 'group',
    koreanName: '트와이스',
    aliases: [],
    fandomName: 'ONCE',
    primaryColor: '#FFC9A8',
    secondaryColor: '#F0368F',
    imageUrl: null,
    musicCatalogId: null,
    followerCount: 0,
    hotScore: 0,
    ...fields,
  };
}

/** What GET /artists returns unless a test replaces the handler. */
export const CATALOG = [
  buildArtist(),
  buildArtist({ id: 'bts', name: 'BTS', koreanName: '방탄소년단', fandomName: 'ARMY' }),
  buildArtist({
    id: 'entertainment',
    name: 'Entertainment',
    type: 'entertainment',
    koreanName: '연예',
    fandomName: null,
  }),
];

import { randomUUID } from 'node:crypto';

export function buildAlbum(fields = {}) {
  return {
    id: randomUUID(),
    artistId: 'twice',
    title: 'FANCY YOU',
    kind: 'ep',
    releaseDate: '2019-04-22',
    coverUrl: null,
    trackCount: 1,
    tracks: [{ position: 1, title: 'FANCY', durationSeconds: 213, musicVideoId: null }],
    ...fields,
  };
}

export function buildSong(fields = {}) {
  return {
    id: randomUUID(),
    rank: 1,
    artistId: 'twice',
    title: 'FANCY',
    albumId: randomUUID(),
    albumName: 'FANCY YOU',
    musicVideoId: randomUUID(),
    coverUrl: null,
    ...fields,
  };
}

import { randomUUID } from 'node:crypto';

export function buildContentItem(fields = {}) {
  return {
    id: randomUUID(),
    url: 'https://news.example/tour',
    sourceId: null,
    sourceName: 'Sample Wire',
    sourceType: 'news',
    mediaKind: 'news',
    title: 'TWICE announce a world tour',
    summary: '',
    thumbUrl: null,
    mediaUrl: null,
    embedUrl: null,
    artistIds: ['twice'],
    hashtags: [],
    publishedAt: '2027-01-08T12:00:00Z',
    likeCount: 0,
    commentCount: 0,
    additionalSourceCount: 0,
    editorNote: null,
    trendScore: 0,
    isLiked: false,
    isSaved: false,
    ...fields,
  };
}

import { randomUUID } from 'node:crypto';

export function buildSource(fields = {}) {
  return {
    id: randomUUID(),
    url: 'https://news.example/feed.xml',
    name: 'Sample Wire',
    sourceType: 'news',
    artistId: null,
    timeZone: 'UTC',
    dropsUntaggedEntries: false,
    ignoresEngagement: false,
    status: 'active',
    nextFetchAt: '2027-01-08T12:15:00Z',
    lastSuccessAt: '2027-01-08T12:00:00Z',
    lastError: null,
    lastErrorCode: null,
    failureCount: 0,
    ...fields,
  };
}

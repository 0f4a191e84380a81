import { randomUUID } from 'node:crypto';
import { buildUserSummary } from './userSummaries';

export function buildMedia(fields = {}) {
  const key = randomUUID().replaceAll('-', '');
  return {
    key,
    kind: 'image',
    url: `https://media.example/${key}`,
    thumbUrl: `https://media.example/${key}-thumb`,
    width: 1280,
    height: 720,
    durationSec: null,
    isAnimated: false,
    ...fields,
  };
}

export function buildPost({ author: authorFields, ...fields } = {}) {
  const author = buildUserSummary({ isFollowing: false, ...authorFields });
  const media = buildMedia();
  return {
    id: randomUUID(),
    authorId: author.id,
    author,
    caption: 'Encore night',
    media: [media],
    thumbUrl: media.thumbUrl,
    artistIds: ['twice'],
    hashtags: [],
    status: 'live',
    likeCount: 0,
    commentCount: 0,
    createdAt: '2027-01-08T12:00:00Z',
    isLiked: false,
    isSaved: false,
    ...fields,
  };
}

export function buildLocalFile(name, fields = {}) {
  return { name, kind: 'image', contentType: 'image/jpeg', byteCount: 1_000, ...fields };
}

export function buildPostDraft(fields = {}) {
  return {
    files: [buildLocalFile('first.jpg'), buildLocalFile('second.jpg')],
    caption: 'Encore night',
    artistIds: ['twice'],
    hashtagText: '',
    ...fields,
  };
}

export function createFakeMediaFiles() {
  return {
    pickFiles: jest.fn().mockResolvedValue([]),
    getUri: async name => `file:///${name}`,
    putFile: jest.fn().mockResolvedValue(200),
    listNames: jest.fn().mockResolvedValue([]),
    deleteFile: jest.fn().mockResolvedValue(undefined),
  };
}

import { buildUserSummary } from './userSummaries';

export const FAN_ID = '00000000-0000-4000-8000-000000000001';

export function buildCurrentUser(fields = {}) {
  return {
    id: FAN_ID,
    handle: 'purple_hour',
    avatarUrl: null,
    bio: '',
    role: 'fan',
    followedArtistIds: ['twice'],
    feedFilter: 'all',
    isLikedGridPublic: true,
    suspensionReason: null,
    createdAt: '2026-06-01T12:00:00Z',
    ...fields,
  };
}

export function buildFanSummary(fields = {}) {
  return { ...buildUserSummary(), bio: '', isFollowing: false, ...fields };
}

export function buildProfile(fields = {}) {
  return {
    ...buildFanSummary(),
    bannerUrl: null,
    followedArtistIds: ['twice'],
    postCount: 0,
    followerCount: 0,
    followingCount: 0,
    isLikedGridPublic: true,
    followsViewer: false,
    isBlocked: false,
    createdAt: '2026-06-01T12:00:00Z',
    ...fields,
  };
}

import type {
  ContentItemOutput,
  FeedControlsOutput,
  MuteOutput,
} from '../../services/api/generated';

function isMutedBy(item: ContentItemOutput, mute: MuteOutput, now: Date): boolean {
  if (mute.expiresAt && new Date(mute.expiresAt) <= now) return false;
  if (!mute.wordPattern) return item.sourceId === mute.sourceId;
  return new RegExp(mute.wordPattern).test(`${item.title} ${item.summary}`.toLowerCase());
}

/** Filters items that were stored for offline use before the controls changed. */
export function applyFeedControls(
  items: ContentItemOutput[],
  followedArtistIds: string[],
  { mutes, officialOnlyArtistIds }: FeedControlsOutput,
  now: Date = new Date(),
): ContentItemOutput[] {
  const unrestrictedIds = followedArtistIds.filter(id => !officialOnlyArtistIds.includes(id));
  return items
    .filter(item => !mutes.some(mute => isMutedBy(item, mute, now)))
    .filter(
      item =>
        item.sourceType === 'official' || item.artistIds.some(id => unrestrictedIds.includes(id)),
    );
}

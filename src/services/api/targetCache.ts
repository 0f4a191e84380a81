import type { ContentItemOutput, PostOutput } from './generated';
import { matchEntity, updateCachedEntity } from './queryCache';
import { queryClient } from './queryClient';

/** What fans like, comment on, save and share. */
export type EngagementTarget = ContentItemOutput | PostOutput;

type EngagementFields = Pick<
  EngagementTarget,
  'isLiked' | 'isSaved' | 'likeCount' | 'commentCount'
>;

/** Sets fields on the target in every cached list and detail. */
export function updateCachedTarget(targetId: string, fields: Partial<EngagementFields>): void {
  const isTarget = matchEntity<EngagementTarget>(targetId, 'isLiked');
  const setFields = () => updateCachedEntity(isTarget, target => ({ ...target, ...fields }));

  setFields();
  // A running fetch stores older copies: its response, or the pages that it extends.
  for (const query of queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })) {
    query.promise?.then(setFields, () => undefined);
  }
}

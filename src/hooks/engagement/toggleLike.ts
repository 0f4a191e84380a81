import { getErrorMessage } from '../../services/api/errors';
import {
  createLike,
  deleteLike,
  type LikeState,
  type TargetInput,
} from '../../services/api/generated';
import { invalidateOperations } from '../../services/api/queryCache';
import { updateCachedTarget } from '../../services/api/targetCache';
import { showErrorToast } from '../../services/toasts';
import { useSessionStore } from '../../stores/sessionStore';

/** The state on screen of each target that has a request running. */
const optimisticStateByTargetId = new Map<string, LikeState>();

function invertLike({ isLiked, likeCount }: LikeState): LikeState {
  return { isLiked: !isLiked, likeCount: Math.max(likeCount + (isLiked ? -1 : 1), 0) };
}

async function sendLike(reference: TargetInput, isLiked: boolean): Promise<LikeState> {
  const response = isLiked
    ? await createLike({ body: reference })
    : await deleteLike({ query: reference });
  return response.data;
}

/**
 * Inverts a like at once in every list. A target has one request running at a time, and requests
 * continue until the server has the latest choice. A failure restores the last confirmed state.
 */
export async function toggleLike(reference: TargetInput, currentState: LikeState): Promise<void> {
  const { targetId } = reference;
  const pendingState = optimisticStateByTargetId.get(targetId);
  const optimisticState = invertLike(pendingState ?? currentState);
  optimisticStateByTargetId.set(targetId, optimisticState);
  updateCachedTarget(targetId, optimisticState);
  if (pendingState) return;

  const { session } = useSessionStore.getState();
  const isSameSession = () => useSessionStore.getState().session === session;
  const isLatestChoice = (state: LikeState) =>
    state.isLiked === optimisticStateByTargetId.get(targetId)?.isLiked;
  let confirmedState = currentState;
  try {
    while (!isLatestChoice(confirmedState) && isSameSession()) {
      confirmedState = await sendLike(reference, !confirmedState.isLiked);
    }
  } catch (error) {
    showErrorToast(getErrorMessage(error));
  }

  optimisticStateByTargetId.delete(targetId);
  if (!isSameSession()) return;
  updateCachedTarget(targetId, confirmedState);
  await invalidateOperations('listUserLikes');
}

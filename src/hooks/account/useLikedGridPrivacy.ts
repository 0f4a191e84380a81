import { useMutation } from '@tanstack/react-query';
import { updateCurrentUser } from '../../services/api/generated';
import { invalidateOperations } from '../../services/api/queryCache';
import { updateCachedCurrentUser } from './currentUserCache';
import { useCurrentUser } from './useCurrentUser';

function cacheVisibility(isLikedGridPublic: boolean) {
  updateCachedCurrentUser(() => ({ isLikedGridPublic }));
}

export function useLikedGridPrivacy() {
  const isPublic = useCurrentUser()?.isLikedGridPublic ?? true;
  const { mutate: setIsPublic } = useMutation({
    mutationFn: (isLikedGridPublic: boolean) => updateCurrentUser({ body: { isLikedGridPublic } }),
    scope: { id: 'likedGridPrivacy' },
    onMutate: cacheVisibility,
    onError: (_error, isLikedGridPublic) => cacheVisibility(!isLikedGridPublic),
    onSuccess: () => void invalidateOperations('getProfile'),
  });

  return { isHidden: !isPublic, togglePrivacy: () => setIsPublic(!isPublic) };
}

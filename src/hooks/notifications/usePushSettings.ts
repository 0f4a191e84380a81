import { useMutation, useQuery } from '@tanstack/react-query';
import { useAdapters } from '../../context/AdaptersContext';
import { type PushType, updatePushSetting } from '../../services/api/generated';
import { getPushSettingsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../../services/api/queryClient';
import { useCurrentUserId } from '../../stores/sessionStore';

interface PushSettingChange {
  type: PushType;
  isEnabled: boolean;
}

export function usePushSettings() {
  const isSignedIn = useCurrentUserId() !== null;
  return useQuery({ ...getPushSettingsOptions(), ...PERSISTED_QUERY_OPTIONS, enabled: isSignedIn });
}

function cachePushSetting({ type, isEnabled }: PushSettingChange): void {
  queryClient.setQueryData(getPushSettingsOptions().queryKey, settings => {
    if (!settings) return undefined;
    const otherTypes = settings.mutedTypes.filter(mutedType => mutedType !== type);
    return { mutedTypes: isEnabled ? otherTypes : [...otherTypes, type] };
  });
}

export function useUpdatePushSetting() {
  return useMutation({
    mutationFn: ({ type, isEnabled }: PushSettingChange) =>
      updatePushSetting({ path: { type }, body: { isEnabled } }),
    // Mutations of one scope run in order, so the last choice wins.
    scope: { id: 'updatePushSetting' },
    async onMutate(change) {
      await queryClient.cancelQueries(getPushSettingsOptions());
      cachePushSetting(change);
    },
    onError: (_error, { type, isEnabled }) => cachePushSetting({ type, isEnabled: !isEnabled }),
  });
}

/** Reads the permission again whenever the fan returns to the app, such as from system settings. */
export function useIsPushDenied(): boolean {
  const { pushService } = useAdapters();
  const { data } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: async () => ({ isDenied: await pushService.isPermissionDenied() }),
    networkMode: 'always',
    staleTime: 0,
  });
  return data?.isDenied ?? false;
}

import { useMutation } from '@tanstack/react-query';
import type { ReportStatus } from '../../services/api/generated';
import {
  dismissReportsMutation,
  liftSuspensionMutation,
  listReportGroupsInfiniteOptions,
  listSuspensionsInfiniteOptions,
  removeReportedTargetMutation,
  suspendAuthorMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { queryClient } from '../../services/api/queryClient';
import { showToast } from '../../services/toasts';
import { usePagedQuery } from '../usePagedQuery';

function reloadQueue(): Promise<void> {
  return invalidateOperations('listReportGroups', 'listSuspensions');
}

/** The removed target may be in any list. */
function reloadAllQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}

export function useReportGroups(status: ReportStatus) {
  return usePagedQuery({ ...listReportGroupsInfiniteOptions({ query: { status } }), staleTime: 0 });
}

export function useDismissReports() {
  return useMutation({
    ...dismissReportsMutation(),
    onSuccess: () => showToast('Dismissed'),
    onSettled: reloadQueue,
  });
}

export function useRemoveReportedTarget() {
  return useMutation({
    ...removeReportedTargetMutation(),
    onSuccess: () => showToast('Removed'),
    onSettled: reloadAllQueries,
  });
}

export function useSuspendAuthor() {
  return useMutation({
    ...suspendAuthorMutation(),
    onSuccess: () => showToast('Fan suspended'),
    onSettled: reloadAllQueries,
    meta: { hasInlineError: true },
  });
}

export function useSuspensions() {
  return usePagedQuery(listSuspensionsInfiniteOptions());
}

export function useLiftSuspension() {
  return useMutation({
    ...liftSuspensionMutation(),
    onSuccess: () => showToast('Suspension lifted'),
    onSettled: reloadQueue,
  });
}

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
import { invalidateOperations, matchOperation } from '../../services/api/queryCache';
import { queryClient } from '../../services/api/queryClient';
import { showToast } from '../../services/toasts';
import { usePagedQuery } from '../usePagedQuery';

function invalidateModerationLists(): Promise<void> {
  return invalidateOperations('listReportGroups', 'listSuspensions');
}

/** The removed target may be in any list. Only the queue is awaited, because feeds are slow. */
function invalidateAllQueries(): Promise<void> {
  void queryClient.invalidateQueries();
  return queryClient.invalidateQueries(matchOperation('listReportGroups'), {
    cancelRefetch: false,
  });
}

export function useReportGroups(status: ReportStatus) {
  return usePagedQuery({ ...listReportGroupsInfiniteOptions({ query: { status } }), staleTime: 0 });
}

export function useDismissReports() {
  return useMutation({
    ...dismissReportsMutation(),
    onSuccess: () => showToast('Dismissed'),
    onSettled: invalidateModerationLists,
  });
}

export function useRemoveReportedTarget() {
  return useMutation({
    ...removeReportedTargetMutation(),
    onSuccess: () => showToast('Removed'),
    onSettled: invalidateAllQueries,
  });
}

export function useSuspendAuthor() {
  return useMutation({
    ...suspendAuthorMutation(),
    onSuccess: () => showToast('Fan suspended'),
    onSettled: invalidateAllQueries,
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
    onSettled: invalidateModerationLists,
  });
}

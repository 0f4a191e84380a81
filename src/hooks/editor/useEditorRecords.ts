import {
  listAuditEntriesInfiniteOptions,
  listFeedbackInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '../usePagedQuery';

export function useAuditEntries() {
  return usePagedQuery({ ...listAuditEntriesInfiniteOptions(), staleTime: 0 });
}

export function useFeedbackInbox() {
  return usePagedQuery({ ...listFeedbackInfiniteOptions(), staleTime: 0 });
}

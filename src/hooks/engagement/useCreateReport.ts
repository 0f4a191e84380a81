import { useMutation } from '@tanstack/react-query';
import { createReportMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { showToast } from '../../services/toasts';
import { closeEngagementSheet } from '../../stores/engagementSheetStore';

export function useCreateReport() {
  return useMutation({
    ...createReportMutation(),
    onSuccess() {
      closeEngagementSheet();
      showToast('Report sent. Thanks for telling us.');
    },
  });
}

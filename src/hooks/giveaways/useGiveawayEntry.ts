import { useMutation } from '@tanstack/react-query';
import { enterGiveawayMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { showToast } from '../../services/toasts';
import { saveEntryReceipt } from '../../stores/entryReceiptStore';
import { storeGiveaway } from './useGiveaway';

export function useGiveawayEntry(giveawayId: string) {
  const { mutate, isPending } = useMutation({
    ...enterGiveawayMutation(),
    onSuccess(giveaway) {
      saveEntryReceipt(giveaway);
      storeGiveaway(giveaway);
      showToast('You’re in. Good luck!');
    },
    // The fan may have entered on another phone, or the giveaway may have closed.
    onError: () => void invalidateOperations('getGiveaway', 'listGiveaways'),
  });
  return { enterGiveaway: () => mutate({ path: { id: giveawayId } }), isEntering: isPending };
}

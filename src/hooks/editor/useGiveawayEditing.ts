import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { GiveawayInput } from '../../services/api/generated';
import {
  createGiveawayMutation,
  deleteGiveawayMutation,
  drawGiveawayMutation,
  getEditorGiveawayOptions,
  markPrizeSentMutation,
  openGiveawayMutation,
  repeatGiveawayMutation,
  updateGiveawayMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../services/api/queryCache';
import { showToast } from '../../services/toasts';
import { requestConfirmation } from '../../stores/confirmationStore';
import { invalidateAndNotify } from './mutationSuccess';

function handleGiveawayChange(message: string) {
  return invalidateAndNotify(message, [
    'listEditorGiveaways',
    'getEditorGiveaway',
    'listGiveaways',
    'getGiveaway',
  ]);
}

export function useEditorGiveaway(id: string) {
  return useQuery({ ...getEditorGiveawayOptions({ path: { id } }), staleTime: 0 });
}

/** giveawayId is undefined for a new giveaway. */
export function useSaveGiveaway(giveawayId?: string): (body: GiveawayInput) => Promise<unknown> {
  const options = {
    meta: { hasInlineError: true },
    onSuccess: () => handleGiveawayChange(giveawayId ? 'Giveaway saved' : 'Draft saved'),
  };
  const creation = useMutation({ ...createGiveawayMutation(), ...options });
  const update = useMutation({ ...updateGiveawayMutation(), ...options });
  return body =>
    giveawayId
      ? update.mutateAsync({ path: { id: giveawayId }, body })
      : creation.mutateAsync({ body });
}

export function useGiveawayActions(id: string) {
  const navigation = useNavigation();
  const request = { path: { id } };
  // Another editor may have opened or drawn it first.
  const onError = () => invalidateOperations('getEditorGiveaway');
  const opening = useMutation({
    ...openGiveawayMutation(),
    onSuccess: () => handleGiveawayChange('Fans can now enter'),
    onError,
  });
  const draw = useMutation({
    ...drawGiveawayMutation(),
    onSuccess: () => handleGiveawayChange('The draw is done'),
    onError,
  });
  const repetition = useMutation({
    ...repeatGiveawayMutation(),
    onSuccess(draft) {
      void invalidateOperations('listEditorGiveaways');
      showToast('Next week’s draft is ready');
      navigation.dispatch(StackActions.replace('EditorGiveaway', { giveawayId: draft.id }));
    },
  });
  const deletion = useMutation({
    ...deleteGiveawayMutation(),
    onSuccess: () =>
      invalidateAndNotify('Giveaway deleted', ['listEditorGiveaways', 'listGiveaways']),
  });

  // In an effect, so that the list has rendered without the row before it shows again.
  useEffect(() => {
    if (deletion.isSuccess) navigation.goBack();
  }, [deletion.isSuccess, navigation]);

  async function openGiveaway() {
    const isConfirmed = await requestConfirmation({
      title: 'Open this giveaway?',
      message: 'Its prize, rules, winner count and closing time will be locked.',
      confirmLabel: 'Open',
    });
    if (isConfirmed) opening.mutate(request);
  }

  async function drawWinners() {
    const isConfirmed = await requestConfirmation({
      title: 'Draw the winners?',
      message: 'The draw happens once. Winners are notified and have seven days to claim.',
      confirmLabel: 'Draw',
    });
    if (isConfirmed) draw.mutate(request);
  }

  return {
    openGiveaway,
    drawWinners,
    repeatGiveaway: () => repetition.mutate(request),
    deleteGiveaway: () => deletion.mutate(request),
    isChangingStatus: opening.isPending || draw.isPending,
    isRepeating: repetition.isPending,
    isDeleting: deletion.isPending,
  };
}

export function usePrizeShipment(awardId: string) {
  const { mutate, isPending } = useMutation({
    ...markPrizeSentMutation(),
    onSuccess: () => handleGiveawayChange('Marked as sent'),
  });

  async function markAsSent() {
    const isConfirmed = await requestConfirmation({
      title: 'Has this prize been sent?',
      message: 'The winner’s delivery details will be erased. This can’t be undone.',
      confirmLabel: 'Yes, it’s sent',
    });
    if (isConfirmed) mutate({ path: { id: awardId } });
  }

  return { markAsSent, isMarking: isPending };
}

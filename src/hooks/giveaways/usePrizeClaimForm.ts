import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { DeliveryDetailsInput } from '../../services/api/generated';
import { claimGiveawayPrizeMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { zDeliveryDetailsInput } from '../../services/api/generated/zod.gen';
import { LIMITS } from '../../services/api/limits';
import { normalizePhoneNumber } from '../../services/giveaways/phoneNumbers';
import { showToast } from '../../services/toasts';
import { createTextSchema } from '../../utils/textLength';
import { storeGiveaway } from './useGiveaway';

const deliveryDetailsSchema = z.object({
  recipientName: createTextSchema(LIMITS.nameLength, 'Enter the name for the parcel'),
  address: createTextSchema(LIMITS.noteLength, 'Enter the delivery address'),
  country: createTextSchema(LIMITS.nameLength, 'Enter the country'),
  phoneNumber: z
    .string()
    .overwrite(normalizePhoneNumber)
    .refine(
      text => zDeliveryDetailsInput.shape.phoneNumber.safeParse(text).success,
      'Enter a phone number, like +1 555 010 0199',
    ),
});

export function usePrizeClaimForm(giveawayId: string) {
  const form = useForm({
    resolver: zodResolver(deliveryDetailsSchema),
    defaultValues: { recipientName: '', address: '', country: '', phoneNumber: '' },
  });
  const { mutateAsync } = useMutation({
    ...claimGiveawayPrizeMutation(),
    meta: { hasInlineError: true },
    onSuccess(giveaway) {
      storeGiveaway(giveaway);
      showToast('Delivery details sent');
    },
  });
  return {
    form,
    claimPrize: (body: DeliveryDetailsInput) => mutateAsync({ path: { id: giveawayId }, body }),
  };
}

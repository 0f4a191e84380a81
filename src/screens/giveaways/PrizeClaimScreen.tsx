import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { usePrizeClaimForm } from '../../hooks/giveaways/usePrizeClaimForm';
import type { ScreenProps } from '../../types/navigation';

export function PrizeClaimScreen({ route }: ScreenProps<'PrizeClaim'>) {
  const { form, claimPrize } = usePrizeClaimForm(route.params.giveawayId);

  return (
    <FormScreen title="Delivery details" submitLabel="Send" form={form} onSubmit={claimPrize}>
      <ListGroup>
        <ListRow
          icon={LockKeyhole}
          label="Only our editors see this"
          description="We erase it as soon as your prize is sent."
        />
      </ListGroup>
      <FormTextField
        control={form.control}
        name="recipientName"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <FormTextField
        control={form.control}
        name="address"
        label="Address"
        hint="Street, city, region and postal code, as on a parcel."
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        multiline
      />
      <FormTextField
        control={form.control}
        name="country"
        label="Country"
        autoComplete="country"
        autoCapitalize="words"
        enterKeyHint="next"
      />
      <FormTextField
        control={form.control}
        name="phoneNumber"
        label="Phone number"
        hint="For the courier. Start with your country code."
        autoComplete="tel"
        inputMode="tel"
      />
    </FormScreen>
  );
}

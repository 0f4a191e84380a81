import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Mail from 'lucide-react-native/icons/mail';
import { Linking } from 'react-native';
import { getLoadStatus } from '../../hooks/loadStatus';
import { getSupportContactOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '../../services/api/queryClient';
import { showToast } from '../../services/toasts';
import { ListRow } from '../ui/ListRow';

async function openMailApp(address: string) {
  try {
    await Linking.openURL(`mailto:${address}`);
  } catch {
    // The phone has no mail app.
    await setStringAsync(address);
    showToast('Address copied');
  }
}

export function SupportContactRow() {
  const query = useQuery({ ...getSupportContactOptions(), ...PERSISTED_QUERY_OPTIONS });
  const address = query.data?.email;
  const description = {
    loading: 'Loading the address…',
    offline: 'Reconnect to see the address',
    failed: 'Couldn’t load the address. Tap to retry.',
    loaded: address,
  }[getLoadStatus(query)];

  return (
    <ListRow
      icon={Mail}
      label="Contact support"
      description={description}
      onPress={() => (address ? openMailApp(address) : query.refetch())}
    />
  );
}

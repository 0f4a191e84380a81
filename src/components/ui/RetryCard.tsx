import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Card } from './Card';
import { StatusMessage } from './StatusMessage';

interface RetryCardProps {
  title?: string;
  onRetry: () => void;
}

export function RetryCard({ title = 'Couldn’t load this', onRetry }: RetryCardProps) {
  return (
    <Card role="alert" isPadded={false}>
      <StatusMessage
        icon={CloudOff}
        title={title}
        message="Check your connection and try again."
        action={{ label: 'Retry', onPress: () => onRetry() }}
      />
    </Card>
  );
}

export function OfflineCard() {
  return (
    <Card isPadded={false}>
      <StatusMessage
        icon={WifiOff}
        title="You’re offline"
        message="This will load as soon as you’re back online."
      />
    </Card>
  );
}

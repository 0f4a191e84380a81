import Music from 'lucide-react-native/icons/music';
import { StatusMessage } from '../ui/StatusMessage';

export function EmptySongChart({ onRefresh }: { onRefresh: () => void }) {
  return (
    <StatusMessage
      icon={Music}
      title="The chart is warming up"
      message="Songs are ranked every few minutes."
      action={{ label: 'Check again', variant: 'outline', onPress: () => onRefresh() }}
    />
  );
}

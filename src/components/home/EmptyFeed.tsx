import Sparkles from 'lucide-react-native/icons/sparkles';
import type { FeedFilter } from '../../types/feed';
import type { ButtonProps } from '../ui/Button';
import { StatusMessage } from '../ui/StatusMessage';

const TITLE_BY_FILTER: Record<FeedFilter, string> = {
  all: 'Nothing here yet',
  news: 'No news yet',
  photo: 'No photos yet',
  gif: 'No GIFs yet',
  video: 'No videos yet',
  music: 'No music yet',
  popular: 'Nothing popular yet',
};

export function EmptyFeed({ filter, action }: { filter: FeedFilter; action: ButtonProps }) {
  return (
    <StatusMessage
      icon={Sparkles}
      title={TITLE_BY_FILTER[filter]}
      message="New items arrive through the day. More artists make a livelier feed."
      action={action}
    />
  );
}

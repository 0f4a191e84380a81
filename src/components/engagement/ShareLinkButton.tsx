import Share2 from 'lucide-react-native/icons/share-2';
import { useShareLink } from '../../hooks/engagement/useShareLink';
import { buildAppLink } from '../../services/links';
import { IconButton, type IconButtonProps } from '../ui/IconButton';

export interface ShareLinkButtonProps extends Pick<IconButtonProps, 'label' | 'variant'> {
  title: string;
  /** The path of the screen that the link opens. */
  path: string;
}

/** Opens the system's share sheet with a link into the app. */
export function ShareLinkButton({ title, path, ...props }: ShareLinkButtonProps) {
  const shareLink = useShareLink();
  const link = { title, url: buildAppLink(path) };

  return <IconButton {...props} icon={Share2} iconSize={20} onPress={() => shareLink(link)} />;
}

import Share2 from 'lucide-react-native/icons/share-2';
import { useAdapters } from '../../context/AdaptersContext';
import { buildAppLink } from '../../services/links';
import { showErrorToast } from '../../services/toasts';
import { IconButton, type IconButtonProps } from '../ui/IconButton';

export interface ShareLinkButtonProps extends Pick<IconButtonProps, 'label' | 'variant'> {
  title: string;
  /** The path of the screen that the link opens. */
  path: string;
}

/** Opens the system's share sheet with a link into the app. */
export function ShareLinkButton({ title, path, ...props }: ShareLinkButtonProps) {
  const { sharing } = useAdapters();

  function shareLink() {
    sharing
      .shareLink({ title, url: buildAppLink(path) })
      .catch(() => showErrorToast('Couldn’t share that link'));
  }

  return <IconButton {...props} icon={Share2} iconSize={20} onPress={shareLink} />;
}

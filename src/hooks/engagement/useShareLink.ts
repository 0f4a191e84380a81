import { useAdapters } from '../../context/AdaptersContext';
import { showErrorToast } from '../../services/toasts';

/** Returns a function that opens the system's share sheet with a link. */
export function useShareLink(): (link: { title: string; url: string }) => void {
  const { sharing } = useAdapters();

  return link => {
    sharing.shareLink(link).catch(() => showErrorToast('Couldn’t share that link'));
  };
}

import { useLinkTo } from '@react-navigation/native';
import { buildAppLink, openInAppBrowser } from '../../services/links';

/** Returns a function that opens an app link on its screen, and any other URL in the browser. */
export function useOpenUrl(): (url: string) => void {
  const linkTo = useLinkTo();

  return url => {
    const appLinkPrefix = buildAppLink('');
    if (!url.startsWith(appLinkPrefix)) return openInAppBrowser(url);
    try {
      linkTo(`/${url.slice(appLinkPrefix.length)}`);
    } catch {
      // linkTo throws when the path matches no screen.
      openInAppBrowser(url);
    }
  };
}

import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { getApiUrl } from './api/apiClient';
import { showErrorToast, showToast } from './toasts';

export function openInAppBrowser(url: string): void {
  openBrowserAsync(url).catch(() => showErrorToast('Couldn’t open that link'));
}

export async function copyLink(url: string): Promise<void> {
  await setStringAsync(url);
  showToast('Link copied');
}

/** Builds the HTTPS link that opens path, such as "posts/<id>", in the app. */
export function buildAppLink(path: string): string {
  return `${getApiUrl()}/open/${path}`;
}

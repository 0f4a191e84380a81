import type { Sharing } from '../../src/services/adapters/sharing';
import { showToast } from '../../src/services/toasts';

export const browserSharing: Sharing = {
  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    showToast('Link copied');
  },
  async shareImage(pngDataUri) {
    const link = document.createElement('a');
    link.href = pngDataUri;
    link.download = 'fanchant.png';
    link.click();
  },
};

import { useState } from 'react';

/** Returns null as the URL once its image has failed to load. Safe in recycled list rows. */
export function useImageFallback(url: string | null): { url: string | null; onError: () => void } {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return { url: url === failedUrl ? null : url, onError: () => setFailedUrl(url) };
}

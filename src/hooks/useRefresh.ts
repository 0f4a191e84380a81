import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

/** Tracks a pull-to-refresh. Offline, the requests would pause and the spinner never end. */
export function useRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}

import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 10_000;

/** Returns the current time, and renders again often enough for a countdown in minutes. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}

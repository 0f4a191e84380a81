import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 15_000;

/** The current time, which renews often enough for a display in minutes. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
}

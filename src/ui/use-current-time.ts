import { useEffect, useState } from 'react';

import { useServices } from '@/services-context';

/** Returns the time in epoch milliseconds, updated every `intervalMs`. Null stops the updates. */
export function useCurrentTime(intervalMs: number | null = 30_000): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTime());

  useEffect(() => {
    if (intervalMs === null) {
      return undefined;
    }
    let cancelTimer = clock.startTimer(intervalMs, function updateTime() {
      setTimeMs(clock.getTime());
      cancelTimer = clock.startTimer(intervalMs, updateTime);
    });
    return () => cancelTimer();
  }, [clock, intervalMs]);

  return timeMs;
}

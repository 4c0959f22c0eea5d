import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` after `durationMs`; `null` cancels the timer; a new `runKey` restarts it. */
export function useTimeout(
  onTimeout: () => void,
  durationMs: number | null,
  runKey?: unknown,
): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (durationMs === null) return;
    const timer = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, runKey]);
}

import { useEffect, useEffectEvent, useState } from 'react';

import { MS_PER_SECOND } from '../../../utils/dates';
import type { AttemptProgress } from '../hardwareTest';

const TICK_INTERVAL_MS = 100;

/** Returns the whole seconds left of `timeoutSec`, counting only the attempt's active time. */
export function useCountdown(
  progress: AttemptProgress,
  timeoutSec: number,
  onTimeout: () => void,
): number {
  const getSecondsLeft = () =>
    Math.max(0, Math.ceil(timeoutSec - progress.getActiveMs() / MS_PER_SECOND));
  const [secondsLeft, setSecondsLeft] = useState(getSecondsLeft);

  const handleTick = useEffectEvent(() => {
    const seconds = getSecondsLeft();
    if (seconds === 0) onTimeout();
    else if (seconds !== secondsLeft) setSecondsLeft(seconds);
  });
  useEffect(() => {
    const timer = setInterval(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return secondsLeft;
}

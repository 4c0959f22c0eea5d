import { useState } from 'react';

import { useTimeout } from './useTimeout';

const STARTUP_TIMEOUT_MS = 8000;

/** Tracks a camera preview's start. Both systems can fail to start one without reporting it. */
export function useCameraStartup(onError: () => void) {
  const [isReady, setIsReady] = useState(false);
  useTimeout(onError, isReady ? null : STARTUP_TIMEOUT_MS);
  return { isReady, handleReady: () => setIsReady(true) };
}

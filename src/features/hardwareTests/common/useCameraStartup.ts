import { useState } from 'react';

import { useTimeout } from '../../../ui/useTimeout';

const STARTUP_TIMEOUT_MS = 8000;

/**
 * Tracks a camera preview's start. Both systems can fail to start one without reporting it.
 * A new `sessionKey` waits for readiness again.
 */
export function useCameraStartup(onError: () => void, sessionKey = 'initial') {
  const [readySessionKey, setReadySessionKey] = useState<string>();
  const isReady = readySessionKey === sessionKey;
  useTimeout(onError, isReady ? null : STARTUP_TIMEOUT_MS, sessionKey);
  return { isReady, handleReady: () => setReadySessionKey(sessionKey) };
}

import { useState } from 'react';

/** Returns whether the latest tracked operation rejected, and the function that tracks one. */
export function useFailureState(): [boolean, (operation: Promise<unknown>) => void] {
  const [hasFailed, setHasFailed] = useState(false);
  function trackOperation(operation: Promise<unknown>) {
    operation.then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }
  return [hasFailed, trackOperation];
}

import { useEffect, useEffectEvent } from 'react';

/**
 * Runs `task` on mount and whenever `runKey` changes, aborting the previous run. A rejection
 * calls `onError` unless the run was aborted.
 */
export function useHardwareTask(
  task: (signal: AbortSignal) => Promise<void>,
  onError: () => void,
  runKey?: unknown,
): void {
  const runTask = useEffectEvent(task);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const controller = new AbortController();
    runTask(controller.signal).catch(() => {
      if (!controller.signal.aborted) reportError();
    });
    return () => controller.abort();
  }, [runKey]);
}

import { useCallback, useEffect, useRef, useState } from 'react';

import type { Unsubscribe } from '../services/subscription';
import { useIsScreenVisible } from './useIsScreenVisible';

export type PolledValue<Value> =
  { status: 'loading' | 'failed'; value: null } | { status: 'ready'; value: Value };

/** `read` and `subscribe` must keep their identity between renders, as service methods do. */
type Options<Value> = {
  read: () => Promise<Value>;
  intervalMs: number;
  /** Reports changes that should be read before the next interval. */
  subscribe?: (onChange: () => void) => Unsubscribe;
};

/**
 * Calls `read` when the screen becomes visible and every `intervalMs` while it stays visible.
 * The previous value is kept while a read is pending, and dropped when a read rejects.
 */
export function usePolledValue<Value>({
  read,
  intervalMs,
  subscribe,
}: Options<Value>): PolledValue<Value> & { refresh: () => Promise<void> } {
  const isVisible = useIsScreenVisible();
  const [polled, setPolled] = useState<PolledValue<Value>>({ status: 'loading', value: null });
  const lastStartedIndex = useRef(0);
  const lastAppliedIndex = useRef(0);

  const refresh = useCallback(() => {
    lastStartedIndex.current += 1;
    const readIndex = lastStartedIndex.current;
    function applyResult(result: PolledValue<Value>) {
      // Reads overlap when one is slow; an older result must not replace a newer one.
      if (readIndex < lastAppliedIndex.current) return;
      lastAppliedIndex.current = readIndex;
      setPolled(result);
    }
    return read().then(
      (value) => applyResult({ status: 'ready', value }),
      () => applyResult({ status: 'failed', value: null }),
    );
  }, [read]);

  useEffect(() => {
    if (!isVisible) return;
    const startRead = () => void refresh();
    startRead();
    const timer = setInterval(startRead, intervalMs);
    const unsubscribe = subscribe?.(startRead);
    return () => {
      clearInterval(timer);
      unsubscribe?.();
    };
  }, [isVisible, refresh, intervalMs, subscribe]);

  return { ...polled, refresh };
}

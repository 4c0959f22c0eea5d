/**
 * Settles like `promise`, but rejects as soon as `signal` is aborted.
 * React Native's AbortSignal has no `reason` or `throwIfAborted`.
 */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error('The operation was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Resolves after `durationMs`; rejects and clears its timer when `signal` is aborted. */
export async function delay(durationMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const elapsed = new Promise((resolve) => {
    timer = setTimeout(resolve, durationMs);
  });
  try {
    await rejectOnAbort(elapsed, signal);
  } finally {
    clearTimeout(timer);
  }
}

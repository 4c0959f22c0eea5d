import pTimeout from 'p-timeout';

const NATIVE_CALL_TIMEOUT_MS = 5000;
// Shorter than the polling intervals of the screens that show these values.
const OPTIONAL_READ_TIMEOUT_MS = 1500;

/** Rejects if `promise` hangs. Not for calls that wait for the user. */
export function withTimeout<Value>(
  callName: string,
  promise: Promise<Value>,
  timeoutMs = NATIVE_CALL_TIMEOUT_MS,
): Promise<Value> {
  return pTimeout(promise, {
    milliseconds: timeoutMs,
    message: `${callName} did not settle within ${timeoutMs} ms`,
  });
}

/** Resolves with `null` if `read` throws, rejects, hangs or gives no value. */
export async function readOrNull<Value>(read: () => Value | Promise<Value>): Promise<Value | null> {
  try {
    const value = await withTimeout('read', Promise.resolve(read()), OPTIONAL_READ_TIMEOUT_MS);
    return value ?? null;
  } catch {
    return null;
  }
}

/** For side effects that neither a verdict nor the user's data depends on. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}

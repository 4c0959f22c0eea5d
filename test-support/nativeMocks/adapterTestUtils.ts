import { isIos } from './phone';

/** Replaces `describe.skip`, so that a run reports no skipped tests for the other platform. */
function describeIf(condition: boolean) {
  return (title: string, defineTests: () => void) => {
    if (condition) describe(title, defineTests);
  };
}

export const describeOnIos = describeIf(isIos);
export const describeOnAndroid = describeIf(!isIos);

export const createSignal = () => new AbortController().signal;

export const createPendingPromise = () => new Promise<never>(() => undefined);

/** Runs every fake timer, then settles like `promise`. */
export async function runTimersUntilSettled<Value>(promise: Promise<Value>): Promise<Value> {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

export function setUpFakeTimers(): void {
  beforeEach(() => {
    jest.useFakeTimers();
  });
  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });
}

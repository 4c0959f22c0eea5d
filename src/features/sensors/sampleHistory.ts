import { MOTION_SAMPLE_INTERVAL_MS } from '../../services/motionService';
import type { Unsubscribe } from '../../services/subscription';
import { MS_PER_SECOND } from '../../utils/dates';

export const HISTORY_DURATION_SEC = 5;
export const HISTORY_DURATION_MS = HISTORY_DURATION_SEC * MS_PER_SECOND;
// Twice the expected count, in case a sensor ignores the requested sample interval.
export const MAX_SAMPLE_COUNT = (2 * HISTORY_DURATION_MS) / MOTION_SAMPLE_INTERVAL_MS;

export type Sample<Value> = { timeMs: number; value: Value };

/** An external store, so that a sample renders only the components that subscribe to it. */
export type SampleHistory<Value> = {
  /** Oldest first. */
  getSamples: () => Sample<Value>[];
  /** A copy of the samples that is replaced at most once per `HISTORY_DURATION_MS`. */
  getThrottledSamples: () => Sample<Value>[];
  subscribe: (onChange: () => void) => Unsubscribe;
  append: (sample: Sample<Value>) => void;
};

export function createSampleHistory<Value>(): SampleHistory<Value> {
  let samples: Sample<Value>[] = [];
  let throttledSamples = samples;
  const listeners = new Set<() => void>();

  return {
    getSamples: () => samples,
    getThrottledSamples: () => throttledSamples,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    append(sample) {
      const startMs = sample.timeMs - HISTORY_DURATION_MS;
      samples = [...samples, sample]
        .filter(({ timeMs }) => timeMs >= startMs)
        .slice(-MAX_SAMPLE_COUNT);
      const lastThrottledMs = throttledSamples.at(-1)?.timeMs ?? -Infinity;
      if (lastThrottledMs <= startMs) throttledSamples = samples;
      listeners.forEach((listener) => listener());
    },
  };
}

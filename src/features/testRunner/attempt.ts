import type { Measurements } from '../../domain/testResult';
import type { ClockService } from '../../services/clockService';
import type { AttemptProgress } from '../hardwareTests/hardwareTest';

export type Attempt = AttemptProgress & {
  getStartedAtMs: () => number;
  isRunning: () => boolean;
  start: () => void;
  stop: () => void;
  reset: () => void;
};

/** One try at a test: a stopwatch of active time, and the measurements so far. */
export function createAttempt(clock: ClockService): Attempt {
  let measurements: Measurements = { metrics: {} };
  let startedAtMs: number | null = null;
  let accumulatedMs = 0;
  let resumedAtMs: number | null = null;

  const getActiveMs = () =>
    accumulatedMs + (resumedAtMs === null ? 0 : clock.getMonotonicMs() - resumedAtMs);

  return {
    getActiveMs,
    getMeasurements: () => measurements,
    setMeasurements: (nextMeasurements) => {
      measurements = nextMeasurements;
    },
    getStartedAtMs: () => startedAtMs ?? clock.getEpochMs(),
    isRunning: () => resumedAtMs !== null,
    start: () => {
      startedAtMs ??= clock.getEpochMs();
      resumedAtMs ??= clock.getMonotonicMs();
    },
    stop: () => {
      accumulatedMs = getActiveMs();
      resumedAtMs = null;
    },
    reset: () => {
      measurements = { metrics: {} };
      startedAtMs = null;
      accumulatedMs = 0;
    },
  };
}

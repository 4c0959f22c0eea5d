import type { TestId } from '../src/domain/testDefinitions';
import type { Verdict } from '../src/domain/testResult';

const createLevelSamples = (peakDb: number, rangeDb: number) =>
  Array.from({ length: 50 }, (_, index) =>
    Math.round(peakDb - rangeDb * (1 - Math.abs(Math.cos(index * 0.42) * Math.cos(index * 0.09)))),
  );

export const SAMPLE_DURATIONS_MS: Record<TestId, number> = {
  screen: 41_000,
  speaker: 9000,
  microphone: 12_000,
  vibration: 4000,
  camera: 14_000,
  flashlight: 6000,
  motion: 6000,
  proximity: 2100,
};

const passedByUser = { status: 'passed', reason: 'user', metrics: {} } as const;
const passedByMeasurement = { status: 'passed', reason: 'auto' } as const;
const failedByUser = { status: 'failed', reason: 'user', metrics: {} } as const;
const failedByTimeout = { status: 'failed', reason: 'timeout' } as const;

export const PASSED_VERDICTS: Record<TestId, Verdict> = {
  screen: {
    ...passedByMeasurement,
    metrics: { cellsTouched: 112 },
    evidence: { untouchedCellIndexes: [] },
  },
  speaker: { ...passedByMeasurement, metrics: { attemptCount: 1, volumePercent: 70 } },
  microphone: {
    ...passedByUser,
    metrics: { peakDb: -11 },
    evidence: { levelSamplesDb: createLevelSamples(-11, 34) },
  },
  vibration: passedByUser,
  camera: { ...passedByUser, evidence: { cameraStatuses: { back: 'passed', front: 'passed' } } },
  flashlight: passedByUser,
  motion: {
    ...passedByMeasurement,
    metrics: { forwardTiltDeg: 52, sidewaysTiltDeg: 58, maxTiltDeg: 58, maxRotationRadPerSec: 2.4 },
  },
  proximity: { ...passedByMeasurement, metrics: { detectionMs: 2100 } },
};

export const FAILED_VERDICTS: Record<TestId, Verdict> = {
  screen: {
    ...failedByUser,
    failureCode: 'touch_incomplete',
    metrics: { cellsTouched: 107 },
    evidence: { untouchedCellIndexes: [70, 71, 78, 79, 87] },
  },
  speaker: {
    ...failedByUser,
    failureCode: 'distorted_sound',
    metrics: { attemptCount: 0, volumePercent: 70 },
  },
  microphone: {
    status: 'failed',
    reason: 'auto',
    failureCode: 'level_too_low',
    metrics: { peakDb: -62 },
    evidence: { levelSamplesDb: createLevelSamples(-62, 8) },
  },
  vibration: failedByUser,
  camera: { ...failedByUser, evidence: { cameraStatuses: { back: 'passed', front: 'failed' } } },
  flashlight: failedByUser,
  motion: {
    ...failedByTimeout,
    metrics: { forwardTiltDeg: 52, sidewaysTiltDeg: 12, maxTiltDeg: 52 },
  },
  proximity: { ...failedByTimeout, metrics: {} },
};

import * as v from 'valibot';

import { countSchema, timestampSchema, uuidSchema } from './schemaPrimitives';
import { TEST_IDS } from './testDefinitions';
import { MAX_LEVEL_SAMPLE_COUNT } from './testParameters';

export const MAX_RESULT_NOTE_LENGTH = 200;

export const testIdSchema = v.picklist(TEST_IDS);
export const testStatusSchema = v.picklist(['passed', 'failed', 'skipped']);

const cameraStatusSchema = v.picklist(['passed', 'failed', 'skipped', 'error', 'unsupported']);

const metricSchema = v.optional(v.number());

const metricsSchema = v.object({
  /** Screen: grid cells that received a touch. */
  cellsTouched: metricSchema,
  /** Screen: index into SCREEN_COLOR_NAMES of the colour that showed a defect. */
  defectColorIndex: metricSchema,
  /** Speaker: numbers typed, including a matching one. */
  attemptCount: metricSchema,
  /** Speaker: system volume when the test ended. */
  volumePercent: metricSchema,
  /** Microphone: highest meter reading, in dBFS. */
  peakDb: metricSchema,
  /** Motion: highest tilt around each axis, and the higher of the two. */
  forwardTiltDeg: metricSchema,
  sidewaysTiltDeg: metricSchema,
  maxTiltDeg: metricSchema,
  /** Motion: highest gyroscope rate; absent when the gyroscope gave no reading. */
  maxRotationRadPerSec: metricSchema,
  /** Proximity: active time until the change from far to near. */
  detectionMs: metricSchema,
});

const evidenceSchema = v.object({
  untouchedCellIndexes: v.optional(v.array(countSchema)),
  levelSamplesDb: v.optional(v.pipe(v.array(v.number()), v.maxLength(MAX_LEVEL_SAMPLE_COUNT))),
  cameraStatuses: v.optional(v.object({ back: cameraStatusSchema, front: cameraStatusSchema })),
});

export const testResultSchema = v.object({
  id: uuidSchema,
  testId: testIdSchema,
  status: testStatusSchema,
  /** `null` marks a test that was skipped after a hardware error. */
  reason: v.nullable(v.picklist(['user', 'auto', 'timeout', 'permission_denied', 'unsupported'])),
  failureCode: v.optional(
    v.picklist([
      'color_defect',
      'touch_incomplete',
      'no_sound',
      'distorted_sound',
      'digits_mismatch',
      'level_too_low',
    ]),
  ),
  startedAt: timestampSchema,
  durationMs: v.number(),
  metrics: metricsSchema,
  evidence: v.optional(evidenceSchema),
  note: v.string(),
});

export type TestResult = v.InferOutput<typeof testResultSchema>;
export type TestStatus = TestResult['status'];
export type CameraStatus = v.InferOutput<typeof cameraStatusSchema>;

export type Measurements = Pick<TestResult, 'metrics' | 'evidence'>;

/** The part of a result that a test decides; the runner adds identity, timing and the note. */
export type Verdict = Measurements & Pick<TestResult, 'status' | 'reason' | 'failureCode'>;

export function createSkippedVerdict(reason: TestResult['reason']): Verdict {
  return { status: 'skipped', reason, metrics: {} };
}

import { TEST_DEFINITIONS, type TestId } from '../../domain/testDefinitions';
import {
  GRID_CELL_COUNT,
  MIN_PEAK_DB,
  MIN_TILT_DEG,
  SCREEN_COLOR_NAMES,
} from '../../domain/testParameters';
import type { CameraStatus, TestResult } from '../../domain/testResult';
import { MS_PER_SECOND } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { capitalize } from '../../utils/text';

/** `false` and `undefined` stand for a line that does not apply. */
type Line = string | false | undefined;

const FAILURE_LINES: Partial<Record<NonNullable<TestResult['failureCode']>, string>> = {
  no_sound: 'No sound heard',
  distorted_sound: 'Sound was distorted',
  digits_mismatch: 'Digits did not match',
  level_too_low: 'Too quiet',
};

const UNSUPPORTED_LINES: Partial<Record<TestId, string>> = {
  vibration: 'No vibration motor found',
  flashlight: 'No flashlight found',
  motion: 'No motion sensor found',
  // The runner also offers this reason after a timeout, as some phones reserve the sensor for calls.
  proximity: 'No sensor found, or the tester said that apps cannot use it',
};

const CAMERA_STATUS_LABELS: Record<CameraStatus, string> = {
  passed: 'passed',
  failed: 'failed',
  skipped: 'skipped',
  error: 'could not start',
  unsupported: 'not found',
};

const ORDINALS = ['first', 'second', 'third'];

/** Rounds down, so that a value just under a threshold never reads as reaching it. */
function formatThresholdValue(value: number): string {
  return formatNumber(Math.floor(value));
}

function describeScreen({ failureCode, metrics }: TestResult): Line[] {
  const colorName = SCREEN_COLOR_NAMES[metrics.defectColorIndex ?? -1];
  return [
    failureCode === 'color_defect' &&
      `Defect seen on ${colorName ? `the ${colorName} screen` : 'a solid colour'}`,
    metrics.cellsTouched !== undefined &&
      `${metrics.cellsTouched} of ${GRID_CELL_COUNT} squares touched`,
  ];
}

function describeSpeaker({ status, metrics }: TestResult): Line[] {
  const { attemptCount = 0, volumePercent } = metrics;
  const ordinal = ORDINALS[attemptCount - 1];
  return [
    status === 'passed' && `Digits matched${ordinal ? ` on the ${ordinal} try` : ''}`,
    status === 'failed' &&
      attemptCount > 0 &&
      `${attemptCount} wrong ${attemptCount === 1 ? 'try' : 'tries'}`,
    // The volume explains a failure; it adds nothing to a pass.
    status === 'failed' &&
      volumePercent !== undefined &&
      `Volume at ${formatNumber(volumePercent)}%`,
  ];
}

function describeMicrophone({ metrics: { peakDb } }: TestResult): Line[] {
  return [
    peakDb !== undefined &&
      `Loudest ${formatThresholdValue(peakDb)} dBFS (needs ${formatNumber(MIN_PEAK_DB)})`,
  ];
}

function describeCamera({ evidence }: TestResult): Line[] {
  if (!evidence?.cameraStatuses) return [];
  const { back, front } = evidence.cameraStatuses;
  return [
    `Back camera ${CAMERA_STATUS_LABELS[back]}`,
    `Front camera ${CAMERA_STATUS_LABELS[front]}`,
  ];
}

function describeMotion({ status, metrics }: TestResult): Line[] {
  if (status === 'skipped') return [];
  const { forwardTiltDeg, sidewaysTiltDeg, maxRotationRadPerSec } = metrics;
  return [
    forwardTiltDeg === undefined || sidewaysTiltDeg === undefined
      ? 'The accelerometer gave no reading'
      : `${formatThresholdValue(forwardTiltDeg)}° forward, ${formatThresholdValue(sidewaysTiltDeg)}° sideways (needs ${MIN_TILT_DEG}°)`,
    maxRotationRadPerSec === undefined
      ? 'The gyroscope gave no reading'
      : `Fastest turn ${formatNumber(maxRotationRadPerSec, 1)} rad/s`,
  ];
}

function describeProximity({ reason, metrics: { detectionMs } }: TestResult): Line[] {
  const { timeoutSec } = TEST_DEFINITIONS.proximity;
  return [
    reason === 'timeout' && `Nothing detected in ${timeoutSec} s`,
    detectionMs !== undefined &&
      `Covered after ${formatNumber(detectionMs / MS_PER_SECOND, 1)} s (limit ${timeoutSec} s)`,
  ];
}

const MEASUREMENT_DESCRIBERS: Partial<Record<TestId, (result: TestResult) => Line[]>> = {
  screen: describeScreen,
  speaker: describeSpeaker,
  microphone: describeMicrophone,
  camera: describeCamera,
  motion: describeMotion,
  proximity: describeProximity,
};

function describeCause({ testId, reason, failureCode }: TestResult): Line {
  switch (reason) {
    case null:
      return 'An error stopped the test';
    case 'permission_denied':
      return `${capitalize(TEST_DEFINITIONS[testId].permissions.join(' and '))} access was off`;
    case 'unsupported':
      return UNSUPPORTED_LINES[testId];
    default:
      return failureCode && FAILURE_LINES[failureCode];
  }
}

/** What the test observed, most important first. Empty when the tester's answer is all there is. */
export function describeEvidence(result: TestResult): string[] {
  const lines = [describeCause(result), ...(MEASUREMENT_DESCRIBERS[result.testId]?.(result) ?? [])];
  return lines.filter((line) => typeof line === 'string');
}

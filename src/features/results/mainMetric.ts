import { TEST_DEFINITIONS, type TestId } from '../../domain/testDefinitions';
import { GRID_CELL_COUNT } from '../../domain/testParameters';
import type { TestResult } from '../../domain/testResult';
import { MS_PER_SECOND } from '../../utils/dates';
import { clamp, formatNumber } from '../../utils/numbers';

/** The one number by which a test's results are compared and charted. */
type MainMetric = {
  label: string;
  /** Appended to the number, so it includes any space. */
  unit: string;
  /** What the number counts, said once in a pair of values. */
  noun?: string;
  /** The range of the chart. */
  min: number;
  max: number;
  readValue: (metrics: TestResult['metrics']) => number | undefined;
  fractionDigits?: number;
};

export const MAIN_METRICS: Partial<Record<TestId, MainMetric>> = {
  screen: {
    label: `Squares touched, of ${GRID_CELL_COUNT}`,
    unit: '',
    noun: 'squares',
    min: 0,
    max: GRID_CELL_COUNT,
    readValue: ({ cellsTouched }) => cellsTouched,
  },
  microphone: {
    label: 'Loudest level, in dBFS',
    unit: ' dBFS',
    min: -80,
    max: 0,
    readValue: ({ peakDb }) => peakDb,
  },
  motion: {
    // Both axes must pass the threshold, so the lower one decides the verdict.
    label: 'Tilt on the weaker axis, in degrees',
    unit: '°',
    min: 0,
    max: 90,
    readValue: ({ forwardTiltDeg, sidewaysTiltDeg }) =>
      forwardTiltDeg === undefined || sidewaysTiltDeg === undefined
        ? undefined
        : Math.min(forwardTiltDeg, sidewaysTiltDeg),
  },
  proximity: {
    label: 'Seconds until covered',
    unit: ' s',
    min: 0,
    max: TEST_DEFINITIONS.proximity.timeoutSec,
    readValue: ({ detectionMs }) =>
      detectionMs === undefined ? undefined : detectionMs / MS_PER_SECOND,
    fractionDigits: 1,
  },
};

export type MetricReading = {
  /** "107", "−11" */
  numberText: string;
  /** "107", "−11 dBFS" */
  shortText: string;
  /** "107 squares", "−11 dBFS" */
  fullText: string;
  /** The position in the chart's range, from 0 to 1. */
  fraction: number;
};

/** `null` without a value, and for a skipped test, whose measurements are partial. */
export function readMainMetric({ testId, status, metrics }: TestResult): MetricReading | null {
  const metric = MAIN_METRICS[testId];
  const value = metric?.readValue(metrics);
  if (!metric || value === undefined || status === 'skipped') return null;
  const numberText = formatNumber(value, metric.fractionDigits);
  const shortText = numberText + metric.unit;
  const fullText = metric.noun ? `${shortText} ${metric.noun}` : shortText;
  const fraction = clamp((value - metric.min) / (metric.max - metric.min), 0, 1);
  return { numberText, shortText, fullText, fraction };
}

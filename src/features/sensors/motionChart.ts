import type { MotionSensor, Vector3 } from '../../services/motionService';
import type { IconName } from '../../ui/Icon';
import { formatNumber } from '../../utils/numbers';
import type { Sample } from './sampleHistory';

export const AXES = ['x', 'y', 'z'] as const;

type Axis = (typeof AXES)[number];

type MotionChart = {
  title: string;
  icon: IconName;
  unit: string;
  spokenUnit: string;
  /** The scale never shrinks below this, or the noise of a still phone would fill the chart. */
  minAmplitude: number;
};

export const MOTION_CHARTS: Record<MotionSensor, MotionChart> = {
  accelerometer: {
    title: 'Accelerometer',
    icon: 'move-outline',
    unit: 'g',
    spokenUnit: 'g',
    minAmplitude: 1.1,
  },
  gyroscope: {
    title: 'Gyroscope',
    icon: 'sync-outline',
    unit: 'rad/s',
    spokenUnit: 'radians per second',
    minAmplitude: 1,
  },
};

/** Maps `axis` to the range -1 to 1. All three axes share one scale, so they can be compared. */
export function normalizeAxis(
  sensor: MotionSensor,
  samples: Sample<Vector3>[],
  axis: Axis,
): Sample<number>[] {
  const amplitude = samples.reduce(
    (max, { value: { x, y, z } }) => Math.max(max, Math.abs(x), Math.abs(y), Math.abs(z)),
    MOTION_CHARTS[sensor].minAmplitude,
  );
  return samples.map(({ timeMs, value }) => ({ timeMs, value: value[axis] / amplitude }));
}

function describeAxis(samples: Sample<Vector3>[], axis: Axis): string {
  const values = samples.map(({ value }) => value[axis]);
  // One decimal hides noise, so the text for a still phone does not change.
  const min = formatNumber(Math.min(...values), 1);
  const max = formatNumber(Math.max(...values), 1);
  return `${axis.toUpperCase()} ${min === max ? `steady at ${min}` : `from ${min} to ${max}`}`;
}

/** The chart's text equivalent. */
export function describeMotion(sensor: MotionSensor, samples: Sample<Vector3>[]): string {
  const { title, spokenUnit } = MOTION_CHARTS[sensor];
  if (samples.length === 0) return `${title}: waiting for a reading`;
  return `${title} in ${spokenUnit}: ${AXES.map((axis) => describeAxis(samples, axis)).join(', ')}`;
}

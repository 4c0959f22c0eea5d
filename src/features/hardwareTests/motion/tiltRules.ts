import { MIN_TILT_DEG } from '../../../domain/testParameters';
import type { TestResult } from '../../../domain/testResult';
import type { Vector3 } from '../../../services/motionService';

type Metrics = TestResult['metrics'];

export type Tilt = { forwardDeg: number; sidewaysDeg: number };

// Further from 1 g, a sample measures movement instead of gravity.
const GRAVITY_TOLERANCE_G = 0.25;
// Held still on a diagonal, both axes read about 45°, and noise alone would carry each past it.
const DIAGONAL_TILT_DEG = 38;
const NO_TILT: Tilt = { forwardDeg: 0, sidewaysDeg: 0 };

const getMagnitude = ({ x, y, z }: Vector3) => Math.hypot(x, y, z);

/** Returns `null` for a sample that says nothing about orientation. */
export function getTilt(acceleration: Vector3): Tilt | null {
  const magnitude = getMagnitude(acceleration);
  if (!(Math.abs(magnitude - 1) <= GRAVITY_TOLERANCE_G)) return null;
  const toDegrees = (component: number) => (Math.asin(component / magnitude) * 180) / Math.PI;
  return { forwardDeg: toDegrees(-acceleration.y), sidewaysDeg: toDegrees(acceleration.x) };
}

/** Rounds down, so that the stored tilt is on the same side of the threshold as the reading. */
function getCountedTilt(acceleration: Vector3): Tilt {
  const tilt = getTilt(acceleration) ?? NO_TILT;
  const forwardDeg = Math.floor(Math.abs(tilt.forwardDeg));
  const sidewaysDeg = Math.floor(Math.abs(tilt.sidewaysDeg));
  const isDiagonal = Math.min(forwardDeg, sidewaysDeg) > DIAGONAL_TILT_DEG;
  return isDiagonal ? NO_TILT : { forwardDeg, sidewaysDeg };
}

/** An unusable sample counts as 0°, so the tilt is absent only if the sensor sent nothing. */
export function addAcceleration(metrics: Metrics, acceleration: Vector3): Metrics {
  const { forwardDeg, sidewaysDeg } = getCountedTilt(acceleration);
  const forwardTiltDeg = Math.max(metrics.forwardTiltDeg ?? 0, forwardDeg);
  const sidewaysTiltDeg = Math.max(metrics.sidewaysTiltDeg ?? 0, sidewaysDeg);
  const maxTiltDeg = Math.max(forwardTiltDeg, sidewaysTiltDeg);
  return { ...metrics, forwardTiltDeg, sidewaysTiltDeg, maxTiltDeg };
}

export function addRotation(metrics: Metrics, rotationRate: Vector3): Metrics {
  const rate = Number(getMagnitude(rotationRate).toFixed(2));
  return { ...metrics, maxRotationRadPerSec: Math.max(metrics.maxRotationRadPerSec ?? 0, rate) };
}

export function getCompletedAxes({ forwardTiltDeg = 0, sidewaysTiltDeg = 0 }: Metrics) {
  return {
    isForwardDone: forwardTiltDeg >= MIN_TILT_DEG,
    isSidewaysDone: sidewaysTiltDeg >= MIN_TILT_DEG,
  };
}

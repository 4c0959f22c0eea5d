import type { MotionSensor, MotionService, Vector3 } from '../../services/motionService';
import type { ProximityService } from '../../services/proximityService';

const PROXIMITY_SAMPLE_INTERVAL_MS = 100;

export type SensorSource<Value> = {
  isAvailable: () => Promise<boolean>;
  /** Calls `onSample` at a regular interval until `signal` is aborted. */
  start: (onSample: (value: Value) => void, signal: AbortSignal) => Promise<void> | void;
};

export function createMotionSource(
  motion: MotionService,
  sensor: MotionSensor,
): SensorSource<Vector3> {
  return {
    isAvailable: () => motion.isAvailable(sensor),
    start: (onSample, signal) =>
      signal.addEventListener('abort', motion.subscribe(sensor, onSample)),
  };
}

/** The sensor reports only changes, so its last reading is repeated to keep the chart moving. */
export function createProximitySource(proximity: ProximityService): SensorSource<boolean> {
  return {
    isAvailable: proximity.isAvailable,
    start(onSample, signal) {
      let timer: ReturnType<typeof setInterval> | undefined;
      signal.addEventListener('abort', () => clearInterval(timer));
      return proximity.startMonitoring((isNear) => {
        clearInterval(timer);
        timer = setInterval(() => onSample(isNear), PROXIMITY_SAMPLE_INTERVAL_MS);
        onSample(isNear);
      }, signal);
    },
  };
}

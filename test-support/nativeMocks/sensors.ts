import type { MotionSensor, Vector3 } from '../../src/services/motionService';
import { createEmitter } from './emitter';
import { isIos, phone } from './phone';

export const sensorEvents = {
  accelerometer: createEmitter<Vector3>(),
  gyroscope: createEmitter<Vector3>(),
};

/** Emits `sample` as the native module would, with no conversion. */
export function emitMotionSample(sensor: MotionSensor, sample: Vector3): void {
  if (phone.sensors[sensor]) sensorEvents[sensor].emit(sample);
}

/** Emits, in the platform's native sign, the gravity of a phone tilted from lying face up. */
export function emitTilt({ xDeg = 0, yDeg = 0 }: { xDeg?: number; yDeg?: number }): void {
  const x = Math.sin((xDeg * Math.PI) / 180);
  const y = Math.sin((yDeg * Math.PI) / 180);
  const z = -Math.sqrt(Math.max(0, 1 - x * x - y * y));
  const sign = isIos ? 1 : -1;
  emitMotionSample('accelerometer', { x: sign * x, y: sign * y, z: sign * z });
}

function createSensor(sensor: MotionSensor) {
  return {
    isAvailableAsync: () => Promise.resolve(phone.sensors[sensor]),
    setUpdateInterval: (_intervalMs: number) => undefined,
    addListener: sensorEvents[sensor].addListener,
  };
}

export const expoSensors = {
  Accelerometer: createSensor('accelerometer'),
  Gyroscope: createSensor('gyroscope'),
};

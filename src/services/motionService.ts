import type { Unsubscribe } from './subscription';

export type MotionSensor = 'accelerometer' | 'gyroscope';

export type Vector3 = { x: number; y: number; z: number };

export const MOTION_SAMPLE_INTERVAL_MS = 50;

export type MotionService = {
  isAvailable: (sensor: MotionSensor) => Promise<boolean>;
  /**
   * The accelerometer reports g with gravity included and iOS signs (face up, z is -1); the
   * gyroscope reports rad/s. A missing sensor sends nothing.
   */
  subscribe: (sensor: MotionSensor, onSample: (sample: Vector3) => void) => Unsubscribe;
};

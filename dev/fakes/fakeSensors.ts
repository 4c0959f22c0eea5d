import { MOTION_SAMPLE_INTERVAL_MS } from '../../src/services/motionService';
import type { MotionSensor, MotionService, Vector3 } from '../../src/services/motionService';
import type { ProximityService } from '../../src/services/proximityService';
import { callHardware, holdResource, type FakePhone } from './fakePhone';

const toSine = (angleDeg: number) => Math.sin((angleDeg * Math.PI) / 180);

/** The slight tremor of a hand that holds the phone. */
function getTremor(sampleIndex: number, amplitude: number): Vector3 {
  return {
    x: amplitude * Math.sin(sampleIndex * 0.21) * Math.cos(sampleIndex * 0.05),
    y: amplitude * Math.sin(sampleIndex * 0.13 + 1),
    z: amplitude * Math.cos(sampleIndex * 0.17) * Math.sin(sampleIndex * 0.04),
  };
}

export function createFakeMotion(phone: FakePhone): MotionService {
  const hasSensor = (sensor: MotionSensor) =>
    sensor === 'accelerometer' ? phone.get().hasAccelerometer : phone.get().hasGyroscope;

  function readSample(sensor: MotionSensor, sampleIndex: number): Vector3 {
    if (sensor === 'gyroscope') return getTremor(sampleIndex, 0.4);
    const tremor = getTremor(sampleIndex, 0.005);
    const x = toSine(phone.get().sidewaysTiltDeg);
    const y = -toSine(phone.get().forwardTiltDeg);
    const z = -Math.sqrt(Math.max(0, 1 - x * x - y * y));
    return { x: x + tremor.x, y: y + tremor.y, z: z + tremor.z };
  }

  return {
    isAvailable: (sensor) => callHardware(phone, hasSensor(sensor)),
    subscribe: (sensor, onSample) => {
      let sampleIndex = 0;
      const release = holdResource(phone, sensor);
      const timer = setInterval(() => {
        sampleIndex += 1;
        if (hasSensor(sensor)) onSample(readSample(sensor, sampleIndex));
      }, MOTION_SAMPLE_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        release();
      };
    },
  };
}

export function createFakeProximity(phone: FakePhone): ProximityService {
  return {
    isAvailable: () => callHardware(phone, phone.get().hasProximitySensor),
    startMonitoring: async (onReading, signal) => {
      await callHardware(phone, undefined);
      if (signal.aborted) return;
      signal.addEventListener('abort', holdResource(phone, 'proximity'));
      signal.addEventListener('abort', phone.watch('isCovered', onReading));
      onReading(phone.get().isCovered);
    },
  };
}

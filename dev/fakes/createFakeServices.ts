import type { ClockService } from '../../src/services/clockService';
import type { Services } from '../../src/services/services';
import { createFakeBilling } from '../fakeBilling';
import { createFakeAudio } from './fakeAudio';
import { createFakeCamera } from './fakeCamera';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeDeviceInfo } from './fakeDeviceInfo';
import { createFakeExporter } from './fakeExporter';
import { createFakeFileStorage } from './fakeFileStorage';
import { holdResource, type FakePhone } from './fakePhone';
import { createFakeMotion, createFakeProximity } from './fakeSensors';
import { createFakePermissions, createFakeSystem } from './fakeSystem';
import { createFakeVibration } from './fakeVibration';

export function createFakeServices(phone: FakePhone) {
  const clock: ClockService = {
    getEpochMs: () => Date.now() + phone.get().clockOffsetMs,
    getMonotonicMs: () => performance.now(),
  };
  return {
    audio: createFakeAudio(phone),
    billing: createFakeBilling(clock.getEpochMs),
    camera: createFakeCamera(phone),
    clock,
    connectivity: createFakeConnectivity(phone),
    deviceInfo: createFakeDeviceInfo(phone, clock),
    display: {
      maximizeBrightness: () => holdResource(phone, 'brightness'),
      keepAwake: () => holdResource(phone, 'wakeLock'),
    },
    exporter: createFakeExporter(phone, clock),
    files: createFakeFileStorage(phone),
    lifecycle: {
      getState: () => phone.get().lifecycleState,
      subscribe: (onChange) => phone.watch('lifecycleState', onChange),
    },
    motion: createFakeMotion(phone),
    permissions: createFakePermissions(phone),
    proximity: createFakeProximity(phone),
    system: createFakeSystem(phone),
    vibration: createFakeVibration(phone),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

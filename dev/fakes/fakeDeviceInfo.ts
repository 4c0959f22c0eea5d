import * as v from 'valibot';

import { deviceSnapshotSchema } from '../../src/domain/deviceSnapshot';
import type { ClockService } from '../../src/services/clockService';
import type { DeviceInfoService } from '../../src/services/deviceInfoService';
import type { FakePhone } from './fakePhone';

export function createFakeDeviceInfo(phone: FakePhone, clock: ClockService): DeviceInfoService {
  return {
    getSnapshot: () => {
      const takenAt = new Date(clock.getEpochMs()).toISOString();
      // Parsing drops the phone's other fields.
      return Promise.resolve(v.parse(deviceSnapshotSchema, { ...phone.get(), takenAt }));
    },
    subscribeToPower: (onChange) => {
      const unsubscribers = [
        phone.watch('batteryState', onChange),
        phone.watch('lowPower', onChange),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

import type { DeviceSnapshot } from '../domain/deviceSnapshot';
import type { Unsubscribe } from './subscription';

export type DeviceInfoService = {
  /** Never rejects or hangs: a value that cannot be read is `null`. */
  getSnapshot: () => Promise<DeviceSnapshot>;
  /** Fires when the charging state or low-power mode may have changed. */
  subscribeToPower: (onChange: () => void) => Unsubscribe;
};

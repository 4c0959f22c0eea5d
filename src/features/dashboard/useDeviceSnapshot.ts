import type { DeviceSnapshot } from '../../domain/deviceSnapshot';
import { usePolledValue } from '../../hooks/usePolledValue';
import { useServices } from '../../services/ServicesContext';

/** `null` until the first read ends. */
export function useDeviceSnapshot(intervalMs: number): DeviceSnapshot | null {
  const { deviceInfo } = useServices();
  return usePolledValue({
    read: deviceInfo.getSnapshot,
    subscribe: deviceInfo.subscribeToPower,
    intervalMs,
  }).value;
}

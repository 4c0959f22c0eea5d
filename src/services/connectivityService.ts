import type { ConnectivityState } from '../domain/connectivityState';
import type { Unsubscribe } from './subscription';

export type ConnectivityService = {
  /** Reads the system afresh. Shows no permission prompt and sends no request. */
  getState: () => Promise<ConnectivityState>;
  /** The system does not report every change, so callers also poll `getState`. */
  subscribe: (onChange: () => void) => Unsubscribe;
  /** Shows the iOS Bluetooth prompt; `getState` reports the answer. */
  requestBluetoothAccess: () => Promise<void>;
};

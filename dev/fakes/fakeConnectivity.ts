import * as v from 'valibot';

import {
  connectivityStateSchema,
  type ConnectivityState,
} from '../../src/domain/connectivityState';
import type { ConnectivityService } from '../../src/services/connectivityService';
import type { FakePhone } from './fakePhone';

export function createFakeConnectivity(phone: FakePhone): ConnectivityService {
  function getBluetoothState(): ConnectivityState['bluetoothState'] {
    const { platform, requestedPermissions, bluetoothPermission, bluetoothState } = phone.get();
    if (platform === 'android') return bluetoothState;
    if (!requestedPermissions.includes('bluetooth')) return 'not_requested';
    return bluetoothPermission === 'granted' ? bluetoothState : 'unauthorized';
  }

  function getInternetReachability(): boolean | null {
    const { platform, wifiConnected, cellularConnected, internetReachable } = phone.get();
    if (!wifiConnected && !cellularConnected) return false;
    return platform === 'ios' ? null : internetReachable;
  }

  return {
    getState: () => {
      const state = phone.get();
      const isNameVisible =
        state.requestedPermissions.includes('location') && state.locationPermission === 'granted';
      return Promise.resolve({
        ...v.parse(connectivityStateSchema, state),
        wifiName: state.wifiConnected && isNameVisible ? state.wifiName : null,
        ipAddress: state.wifiConnected ? state.ipAddress : null,
        // Only the default route is reported, and Wi-Fi takes precedence.
        cellularConnected: state.cellularConnected && !state.wifiConnected,
        internetReachable: getInternetReachability(),
        bluetoothState: getBluetoothState(),
      });
    },
    // Like Android, the fake sends no event for most changes.
    subscribe: (onChange) => phone.watch('cellularConnected', onChange),
    requestBluetoothAccess: () => {
      phone.update({ requestedPermissions: [...phone.get().requestedPermissions, 'bluetooth'] });
      return Promise.resolve();
    },
  };
}

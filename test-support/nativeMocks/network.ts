import { DeviceEventEmitter } from 'react-native';

import { isIos, phone } from './phone';

let isSsidRequested = false;

function getNativeState() {
  const { type, details } = phone.network;
  const isConnected = type !== 'none';
  if (!isIos) {
    const isInternetReachable = isConnected && phone.isInternetValidated;
    return { type, isConnected, isInternetReachable, details };
  }
  // iOS leaves reachability to the JavaScript probe.
  return { type, isConnected, details: isSsidRequested ? details : { ...details, ssid: null } };
}

/** Changes the default route and sends the event. Assigning `phone.network` sends none. */
export function setNetwork(type: string, details: Record<string, unknown> = {}): void {
  phone.network = { type, details };
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNativeState());
}

/** Only the native module is replaced, so the package's own probe logic runs. */
export const netInfoNativeModule = {
  configure(configuration: object) {
    isSsidRequested = 'shouldFetchWiFiSSID' in configuration;
  },
  getCurrentState: () => Promise.resolve(getNativeState()),
  addListener: () => undefined,
  removeListeners: () => undefined,
};

export const expoCellular = {
  CellularGeneration: {
    UNKNOWN: 0,
    CELLULAR_2G: 1,
    CELLULAR_3G: 2,
    CELLULAR_4G: 3,
    CELLULAR_5G: 4,
  },
  // Unknown on Android without READ_PHONE_STATE.
  getCellularGenerationAsync: () => Promise.resolve(isIos ? phone.cellularGeneration : 0),
  getCarrierNameAsync: () => Promise.resolve(isIos ? null : phone.carrierName),
};

export const expoNetwork = {
  isAirplaneModeEnabledAsync: () =>
    isIos
      ? Promise.reject(new Error('isAirplaneModeEnabledAsync is not available on ios'))
      : Promise.resolve(phone.isAirplaneModeOn),
};

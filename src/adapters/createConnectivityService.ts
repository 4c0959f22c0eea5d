import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';
import { CellularGeneration, getCarrierNameAsync, getCellularGenerationAsync } from 'expo-cellular';
import { isAirplaneModeEnabledAsync } from 'expo-network';
import { Platform } from 'react-native';

import { getAndroidDeviceStatus, getIosDeviceStatus } from '../../modules/device-status';
import type { ConnectivityState } from '../domain/connectivityState';
import type { ConnectivityService } from '../services/connectivityService';
import { readOrNull, withTimeout } from './nativeCall';

type RouteState = Pick<
  ConnectivityState,
  'wifiConnected' | 'wifiName' | 'ipAddress' | 'cellularConnected'
>;
type PlatformState = Omit<ConnectivityState, keyof RouteState>;

const UNASSIGNED_IP_ADDRESS = '0.0.0.0';
// iOS has no API for VPN state; a tunnel interface with its own proxy scope suggests one.
const TUNNEL_INTERFACE_PATTERN = /^(utun|tun|tap|ppp|ipsec)/;

const GENERATION_LABELS: Record<CellularGeneration, string | null> = {
  [CellularGeneration.UNKNOWN]: null,
  [CellularGeneration.CELLULAR_2G]: '2G',
  [CellularGeneration.CELLULAR_3G]: '3G',
  [CellularGeneration.CELLULAR_4G]: '4G',
  [CellularGeneration.CELLULAR_5G]: '5G',
};

function toRouteState(network: NetInfoState): RouteState {
  // Android omits the keys that it withholds.
  const wifi = network.type === NetInfoStateType.wifi ? network.details : null;
  const ipAddress = wifi?.ipAddress ?? null;
  return {
    wifiConnected: wifi !== null,
    wifiName: wifi?.ssid || null,
    ipAddress: ipAddress === UNASSIGNED_IP_ADDRESS ? null : ipAddress,
    cellularConnected: network.type === NetInfoStateType.cellular,
  };
}

async function readIosState(network: NetInfoState): Promise<PlatformState> {
  const [generation, bluetoothState, interfaceNames] = await Promise.all([
    readOrNull(getCellularGenerationAsync),
    readOrNull(() => getIosDeviceStatus().getBluetoothState()),
    readOrNull(() => getIosDeviceStatus().getScopedInterfaceNames()),
  ]);
  const cellularGeneration = GENERATION_LABELS[generation ?? CellularGeneration.UNKNOWN];
  const isRadioOn = cellularGeneration !== null || network.type === NetInfoStateType.cellular;
  const isOffline = network.type === NetInfoStateType.none;
  return {
    // No SIM, no signal and airplane mode all give an unknown generation.
    cellularPresent: isRadioOn || null,
    cellularGeneration,
    bluetoothState: bluetoothState ?? 'unknown',
    airplaneModeGuess: isRadioOn ? false : isOffline || null,
    // With its probe off, netinfo reports false even when connected.
    internetReachable: isOffline ? false : null,
    vpnActive: interfaceNames?.some((name) => TUNNEL_INTERFACE_PATTERN.test(name)) ?? null,
  };
}

async function readAndroidState(network: NetInfoState): Promise<PlatformState> {
  const [isSimReady, isAirplaneModeOn, bluetoothState, vpnActive] = await Promise.all([
    readOrNull(async () => (await getCarrierNameAsync()) !== null),
    readOrNull(isAirplaneModeEnabledAsync),
    readOrNull(() => getAndroidDeviceStatus().getBluetoothState()),
    readOrNull(() => getAndroidDeviceStatus().isVpnActive()),
  ]);
  const cellular = network.type === NetInfoStateType.cellular ? network.details : null;
  // Airplane mode can power the SIM down, which does not make it absent.
  const isSimStateHidden = isAirplaneModeOn && !isSimReady;
  return {
    cellularPresent: cellular !== null || (isSimStateHidden ? null : isSimReady),
    // expo-cellular needs READ_PHONE_STATE for the generation.
    cellularGeneration: cellular?.cellularGeneration?.toUpperCase() ?? null,
    bluetoothState: bluetoothState ?? 'unknown',
    airplaneModeGuess: isAirplaneModeOn,
    internetReachable:
      network.type === NetInfoStateType.unknown ? null : network.isInternetReachable,
    vpnActive,
  };
}

export function createConnectivityService(): ConnectivityService {
  // Without this, netinfo probes a Google host on iOS. Any other configure call would restore the
  // probe, so no other file may import netinfo.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: true });

  return {
    async getState() {
      const network = await withTimeout('NetInfo.refresh', NetInfo.refresh());
      const readPlatformState = Platform.OS === 'ios' ? readIosState : readAndroidState;
      return { ...toRouteState(network), ...(await readPlatformState(network)) };
    },

    subscribe(onChange) {
      // netinfo also notifies after each refresh, which would loop if onChange calls getState.
      let previousType: NetInfoStateType | undefined;
      return NetInfo.addEventListener(({ type }) => {
        const hasChanged = previousType !== undefined && type !== previousType;
        previousType = type;
        if (hasChanged) onChange();
      });
    },

    async requestBluetoothAccess() {
      if (Platform.OS === 'ios') await getIosDeviceStatus().requestBluetoothAccess();
    },
  };
}

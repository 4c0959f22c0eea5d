import type { ConnectivityState } from '../../domain/connectivityState';
import type { PhonePlatform } from '../../domain/deviceSnapshot';
import type { PillProps } from '../../ui/Pill';
import { UNAVAILABLE } from '../results/deviceWording';

const CONNECTED_PILL: PillProps = { label: 'Connected', tone: 'success', icon: 'checkmark' };
const DISCONNECTED_PILL: PillProps = { label: 'Disconnected' };
const UNAVAILABLE_PILL: PillProps = { label: UNAVAILABLE };

type BluetoothReading = Exclude<ConnectivityState['bluetoothState'], 'not_requested'>;

export const BLUETOOTH_PILLS: Record<BluetoothReading, PillProps> = {
  on: { label: 'On', tone: 'success', icon: 'checkmark' },
  off: { label: 'Off' },
  unauthorized: { label: 'Unauthorised', tone: 'warning', icon: 'lock-closed' },
  unknown: UNAVAILABLE_PILL,
};

export function getWifiPill({ wifiConnected }: ConnectivityState): PillProps {
  return wifiConnected ? CONNECTED_PILL : DISCONNECTED_PILL;
}

export function getCellularPill(state: ConnectivityState): PillProps {
  if (state.cellularConnected) return CONNECTED_PILL;
  // The system reports only the default route, so cellular may be working behind another link.
  const isOffline = !state.wifiConnected && state.internetReachable === false;
  return isOffline ? DISCONNECTED_PILL : { label: 'Not in use' };
}

type SwitchWording = { subtitle?: string; onLabel: string; offLabel: string };

// iOS has no public API for either setting, so its values are inferred.
export const AIRPLANE_MODE_WORDING: Record<PhonePlatform, SwitchWording> = {
  ios: { subtitle: 'A guess from the radios', onLabel: 'Possibly on', offLabel: 'Probably off' },
  android: { onLabel: 'On', offLabel: 'Off' },
};

export const VPN_WORDING: Record<PhonePlatform, SwitchWording> = {
  ios: { subtitle: 'A guess from the network', onLabel: 'Probably on', offLabel: 'Not detected' },
  android: { onLabel: 'On', offLabel: 'Off' },
};

export function getSwitchPill(isOn: boolean | null, wording: SwitchWording): PillProps {
  if (isOn === null) return UNAVAILABLE_PILL;
  return isOn
    ? { label: wording.onLabel, tone: 'accent', icon: 'checkmark' }
    : { label: wording.offLabel };
}

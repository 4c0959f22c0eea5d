import type { ConnectivityState } from '../../domain/connectivityState';
import { useServices } from '../../services/ServicesContext';
import { RowGroup } from '../../ui/RowGroup';
import { ValueRow } from '../../ui/ValueRow';
import { UNAVAILABLE } from '../results/deviceWording';
import { BluetoothRow } from './BluetoothRow';
import { ConnectionBanner } from './ConnectionBanner';
import {
  AIRPLANE_MODE_WORDING,
  getCellularPill,
  getSwitchPill,
  getWifiPill,
  VPN_WORDING,
} from './statusPills';
import { StatusRow } from './StatusRow';
import { WifiNameRow } from './WifiNameRow';

function describeCellularService(cellularPresent: boolean | null): string {
  if (cellularPresent === null) return UNAVAILABLE;
  return cellularPresent ? 'Present' : 'No active SIM';
}

type Props = { state: ConnectivityState; onRefresh: () => Promise<void> };

export function ConnectivityDetails({ state, onRefresh }: Props) {
  const { platform } = useServices().system;
  // Android reports the generation only while cellular is the default route.
  const isGenerationWithheld =
    platform === 'android' && state.cellularPresent === true && !state.cellularConnected;
  return (
    <>
      <ConnectionBanner state={state} />
      <RowGroup>
        <StatusRow title="Wi-Fi" icon="wifi" pill={getWifiPill(state)} />
        {state.wifiConnected && <WifiNameRow wifiName={state.wifiName} onRefresh={onRefresh} />}
        {state.wifiConnected && (
          <ValueRow label="Local IP" value={state.ipAddress ?? UNAVAILABLE} />
        )}
      </RowGroup>
      <RowGroup>
        <StatusRow title="Cellular" icon="cellular-outline" pill={getCellularPill(state)} />
        <ValueRow label="Cellular service" value={describeCellularService(state.cellularPresent)} />
        <ValueRow
          label="Generation"
          value={
            state.cellularGeneration ?? (isGenerationWithheld ? 'Shown when in use' : UNAVAILABLE)
          }
        />
      </RowGroup>
      <RowGroup>
        <BluetoothRow bluetoothState={state.bluetoothState} onRefresh={onRefresh} />
        <StatusRow
          title="Airplane mode"
          subtitle={AIRPLANE_MODE_WORDING[platform].subtitle}
          icon="airplane-outline"
          pill={getSwitchPill(state.airplaneModeGuess, AIRPLANE_MODE_WORDING[platform])}
        />
        <StatusRow
          title="VPN"
          subtitle={VPN_WORDING[platform].subtitle}
          icon="shield-checkmark-outline"
          pill={getSwitchPill(state.vpnActive, VPN_WORDING[platform])}
        />
      </RowGroup>
    </>
  );
}

import { useSyncExternalStore, type CSSProperties } from 'react';

import { deviceSnapshotSchema } from '../../src/domain/deviceSnapshot';
import { MS_PER_DAY } from '../../src/utils/dates';
import type { Simulation } from '../prepareScenario';
import { Choice, ControlGroup, ControlRow, Dropdown, Slider, Toggle } from './controls';
import { readQuery, SCENARIO_NAMES } from './launchSimulation';
import { StoreControls } from './StoreControls';

const PERMISSION_ANSWERS = ['granted', 'denied'];
const BATTERY_STATES = deviceSnapshotSchema.entries.batteryState.options;

function changeQuery(name: string, value: string) {
  window.location.search = new URLSearchParams({ ...readQuery(), [name]: value }).toString();
}

type Props = { simulation: Simulation };

export function ControlPanel({ simulation }: Props) {
  const state = simulation.phone;
  const { playedClips, heldResources, clockOffsetMs } = useSyncExternalStore(
    state.subscribe,
    state.get,
  );
  const { scenario, os } = readQuery();
  return (
    <aside style={panelStyle}>
      <ControlGroup title="App">
        <Dropdown
          label="Scenario"
          value={scenario}
          options={SCENARIO_NAMES}
          onChange={(value) => changeQuery('scenario', value)}
        />
        <Dropdown
          label="Platform"
          value={os}
          options={['ios', 'android']}
          onChange={(value) => changeQuery('os', value)}
        />
        <Choice
          label="State"
          state={state}
          field="lifecycleState"
          options={['active', 'background']}
        />
        <ControlRow label={`Clock: +${clockOffsetMs / MS_PER_DAY} days`}>
          <button onClick={() => state.update({ clockOffsetMs: clockOffsetMs + MS_PER_DAY })}>
            Add a day
          </button>
        </ControlRow>
        <ControlRow label="Last played">{playedClips.join(' ')}</ControlRow>
        <ControlRow label="In use">{heldResources.join(', ')}</ControlRow>
      </ControlGroup>
      <ControlGroup title="Sensors and sound">
        <Slider label="Forward tilt" state={state} field="forwardTiltDeg" min={-90} max={90} />
        <Slider label="Sideways tilt" state={state} field="sidewaysTiltDeg" min={-90} max={90} />
        <Toggle label="Top covered" state={state} field="isCovered" />
        <Slider label="Microphone dB" state={state} field="microphoneLevelDb" min={-90} max={0} />
        <Slider label="Volume" state={state} field="volume" min={0} max={1} step={0.1} />
        <Toggle label="Headphones" state={state} field="isHeadsetConnected" />
      </ControlGroup>
      <ControlGroup title="Permissions">
        <Choice
          label="Camera"
          state={state}
          field="cameraPermission"
          options={PERMISSION_ANSWERS}
        />
        <Choice
          label="Microphone"
          state={state}
          field="microphonePermission"
          options={PERMISSION_ANSWERS}
        />
        <Choice
          label="Location"
          state={state}
          field="locationPermission"
          options={PERMISSION_ANSWERS}
        />
        <Choice
          label="Bluetooth"
          state={state}
          field="bluetoothPermission"
          options={PERMISSION_ANSWERS}
        />
      </ControlGroup>
      <ControlGroup title="Battery">
        <Slider label="Level" state={state} field="batteryLevel" min={0} max={1} step={0.05} />
        <Choice label="Charging" state={state} field="batteryState" options={BATTERY_STATES} />
        <Toggle label="Low power" state={state} field="lowPower" />
      </ControlGroup>
      <ControlGroup title="Radios">
        <Toggle label="Wi-Fi" state={state} field="wifiConnected" />
        <Toggle label="Cellular in use" state={state} field="cellularConnected" />
        <Toggle label="Internet reachable" state={state} field="internetReachable" />
        <Choice
          label="Bluetooth power"
          state={state}
          field="bluetoothState"
          options={['on', 'off']}
        />
        <Toggle label="Airplane mode" state={state} field="airplaneModeGuess" />
        <Toggle label="VPN" state={state} field="vpnActive" />
      </ControlGroup>
      <ControlGroup title="Fitted hardware">
        <Toggle label="Front camera" state={state} field="hasFrontCamera" />
        <Toggle label="Torch" state={state} field="hasTorch" />
        <Toggle label="Gyroscope" state={state} field="hasGyroscope" />
        <Toggle label="Proximity sensor" state={state} field="hasProximitySensor" />
      </ControlGroup>
      <ControlGroup title="Faults">
        <Choice
          label="Hardware calls"
          state={state}
          field="hardwareBehavior"
          options={['normal', 'throwing', 'hanging']}
        />
        <Choice
          label="Share sheet"
          state={state}
          field="shareBehavior"
          options={['normal', 'rejecting', 'hanging']}
        />
        <Toggle label="Disk full" state={state} field="isDiskFull" />
      </ControlGroup>
      <StoreControls simulation={simulation} />
    </aside>
  );
}

const panelStyle: CSSProperties = {
  flex: '0 1 620px',
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(280px, 1fr))',
  columnGap: 12,
  maxHeight: '100%',
  overflowY: 'auto',
  color: '#F3F6FA',
  colorScheme: 'dark',
  font: '13px system-ui, sans-serif',
};

import { isIos, phone, setNetwork } from '../../../test-support/nativeMocks';
import {
  describeOnAndroid,
  describeOnIos,
  setUpFakeTimers,
} from '../../../test-support/nativeMocks/adapterTestUtils';
import { deviceStatus } from '../../../test-support/nativeMocks/deviceStatus';
import { createConnectivityService } from '../createConnectivityService';

setUpFakeTimers();

const getState = () => createConnectivityService().getState();

it('reports Wi-Fi, with cellular present but not in use', async () => {
  expect(await getState()).toMatchObject({
    wifiConnected: true,
    wifiName: 'Home',
    ipAddress: '192.168.1.23',
    cellularPresent: true,
    cellularConnected: false,
    airplaneModeGuess: false,
    vpnActive: false,
  });
});

it.each([[{ ssid: null, ipAddress: '0.0.0.0' }], [{}]])(
  'gives no name or address for Wi-Fi details %j',
  async (details) => {
    setNetwork('wifi', details);

    expect(await getState()).toMatchObject({
      wifiConnected: true,
      wifiName: null,
      ipAddress: null,
    });
  },
);

it('reports a cellular connection with its generation', async () => {
  setNetwork('cellular', { cellularGeneration: '5g' });

  expect(await getState()).toMatchObject({
    wifiConnected: false,
    cellularConnected: true,
    cellularGeneration: '5G',
  });
});

it('leaves the internet unchecked on iOS and takes the system’s validation on Android', async () => {
  expect(await getState()).toMatchObject({ internetReachable: isIos ? null : true });
});

it('reports airplane mode without calling the SIM absent', async () => {
  setNetwork('none');
  Object.assign(phone, { cellularGeneration: 0, carrierName: null, isAirplaneModeOn: true });

  expect(await getState()).toMatchObject({
    airplaneModeGuess: true,
    cellularPresent: null,
    internetReachable: false,
  });
});

it('reports a VPN over Wi-Fi', async () => {
  phone.isVpnActive = true;

  expect(await getState()).toMatchObject({ wifiConnected: true, vpnActive: true });
});

it('sees a change for which the system sent no event', async () => {
  const connectivity = createConnectivityService();
  await connectivity.getState();

  phone.network = { type: 'none', details: {} };

  expect(await connectivity.getState()).toMatchObject({ wifiConnected: false });
});

it('keeps the other values when the Bluetooth read fails', async () => {
  jest.spyOn(deviceStatus, 'getBluetoothState').mockRejectedValue(new Error('SecurityException'));

  expect(await getState()).toMatchObject({ bluetoothState: 'unknown', wifiConnected: true });
});

it('notifies once per change, even when the listener reads the state', async () => {
  const connectivity = createConnectivityService();
  await connectivity.getState();
  const onChange = jest.fn(() => void connectivity.getState());
  connectivity.subscribe(onChange);

  setNetwork('none');
  await jest.advanceTimersByTimeAsync(0);

  expect(onChange).toHaveBeenCalledTimes(1);
});

describeOnIos('on iOS', () => {
  it('shows the Bluetooth prompt only on request', async () => {
    const connectivity = createConnectivityService();
    expect(await connectivity.getState()).toMatchObject({ bluetoothState: 'not_requested' });

    await connectivity.requestBluetoothAccess();

    expect(await connectivity.getState()).toMatchObject({ bluetoothState: 'on' });
  });

  it('makes no airplane mode guess on Wi-Fi without a cellular radio', async () => {
    phone.cellularGeneration = 0;

    expect(await getState()).toMatchObject({ airplaneModeGuess: null, cellularPresent: null });
  });
});

describeOnAndroid('on Android', () => {
  it('reports no internet behind a captive portal', async () => {
    phone.isInternetValidated = false;

    expect(await getState()).toMatchObject({ wifiConnected: true, internetReachable: false });
  });

  it('reports cellular as absent without a SIM', async () => {
    phone.carrierName = null;

    expect(await getState()).toMatchObject({ cellularPresent: false });
  });
});

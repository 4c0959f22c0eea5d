// Runs the app on the production adapters; only the Expo packages and the local module are mocked.
import {
  AUDIO_ROUTES,
  emitTilt,
  phone,
  setAppState,
  setProximity,
} from '../../test-support/nativeMocks';

import { act, screen } from '@testing-library/react-native';

import { createFakeBilling, createStoreEntitlement } from '../../dev/fakeBilling';
import type { PhoneState } from '../../dev/fakes/fakePhone';
import { pressButton, waitForText } from '../../test-support/interactions';
import { advanceTime, launchApp } from '../../test-support/renderApp';
import { openHardwareTest, passTest, startHardwareTest } from '../../test-support/runnerSteps';
import { waitForSavedReport, waitForSavedResult } from '../../test-support/savedReports';
import { createDeviceServices } from '../adapters/createDeviceServices';
import { TEST_IDS } from '../domain/testDefinitions';

async function updatePhone({
  forwardTiltDeg,
  sidewaysTiltDeg = 0,
  isCovered,
}: Partial<PhoneState>) {
  act(() => {
    if (forwardTiltDeg !== undefined) emitTilt({ xDeg: sidewaysTiltDeg, yDeg: forwardTiltDeg });
    if (isCovered !== undefined) setProximity(isCovered);
  });
  await advanceTime(0);
}

async function launchOnDeviceServices() {
  const billing = createFakeBilling(Date.now);
  billing.state.update({ entitlement: createStoreEntitlement('lifetime', Date.now()) });
  const services = createDeviceServices({ billing });
  const user = await launchApp(services);
  await advanceTime(1000);
  return { user, services, updatePhone, phone: { get: () => phone } };
}

async function passFullCheck() {
  const app = await launchOnDeviceServices();
  await pressButton(app.user, /Run full check/);
  for (const testId of TEST_IDS) await passTest(app, testId);
  return waitForSavedReport(app);
}

it('passes a full check and saves it with the device snapshot', async () => {
  expect(await passFullCheck()).toMatchObject({
    passed: 8,
    overall: 'ok',
    snapshot: { ramTotalBytes: phone.device.totalMemory },
  });
});

it('holds no hardware after a full check', async () => {
  await passFullCheck();

  expect(phone).toMatchObject({
    isRecordingMode: false,
    audioObjectCount: 0,
    cameraProps: null,
    isProximityMonitoring: false,
    windowBrightness: null,
    brightness: 0.4,
    keepAwakeTags: new Set(),
  });
});

it('measures the same tilt from either platform’s accelerometer signs', async () => {
  const app = await launchOnDeviceServices();
  await openHardwareTest(app.user, 'Motion');

  await passTest(app, 'motion');

  expect((await waitForSavedResult(app))?.metrics.maxTiltDeg).toBeGreaterThanOrEqual(59);
});

it('shows an error, not a failure, when the meter gives no reading', async () => {
  phone.meterLevelDb = undefined;
  const { user } = await launchOnDeviceServices();

  await startHardwareTest(user, 'Microphone');

  expect(await waitForText('The test could not run')).toBeOnTheScreen();
});

it('cannot start the Speaker test with a wired headset', async () => {
  phone.audioRoute = AUDIO_ROUTES.wiredHeadset;
  const { user } = await launchOnDeviceServices();

  await openHardwareTest(user, 'Speaker');

  await waitForText('Headphones are connected');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('does not pass a missing front camera on the back picture', async () => {
  phone.cameras.hasFrontCamera = false;
  const app = await launchOnDeviceServices();
  await startHardwareTest(app.user, 'Camera');

  await pressButton(app.user, 'Pass');

  expect(await waitForSavedResult(app)).toMatchObject({ status: 'skipped', reason: 'unsupported' });
});

it('leaves recording mode when the app goes to the background', async () => {
  const { user } = await launchOnDeviceServices();
  await startHardwareTest(user, 'Microphone');
  await waitForText('3 s left');

  act(() => setAppState('background'));
  await advanceTime(0);

  expect(phone).toMatchObject({ isRecordingMode: false, audioObjectCount: 0 });
});

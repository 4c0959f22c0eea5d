import { act, screen } from '@testing-library/react-native';

import { renderLiveScreen } from '../../../../test-support/dashboardSteps';
import { pressButton } from '../../../../test-support/interactions';
import { advanceTime, renderApp } from '../../../../test-support/renderApp';
import type { MotionSensor, Vector3 } from '../../../services/motionService';
import * as appTextModule from '../../../ui/AppText';

const getChart = (name: RegExp) => screen.getByRole('img', { name });

/** Opens Sensors with motion sensors that send a sample only when the test says so. */
async function renderManualSensors() {
  const { user, services } = await renderApp({ platform: 'ios' });
  const listeners = new Map<MotionSensor, (sample: Vector3) => void>();
  jest.spyOn(services.motion, 'subscribe').mockImplementation((sensor, onSample) => {
    listeners.set(sensor, onSample);
    return () => listeners.delete(sensor);
  });
  await pressButton(user, /^Sensors/);
  return (sensor: MotionSensor, sample: Vector3) => act(() => listeners.get(sensor)?.(sample));
}

afterEach(() => jest.restoreAllMocks());

it('waits for a first reading without showing a value', async () => {
  await renderManualSensors();

  expect(screen.getAllByText('Waiting')).toHaveLength(2);
  expect(getChart(/^Gyroscope/)).toHaveAccessibleName('Gyroscope: waiting for a reading');
});

it('shows the latest value of each axis', async () => {
  const sendSample = await renderManualSensors();

  sendSample('gyroscope', { x: 0.412, y: -0.07, z: -0.001 });

  expect(getChart(/^Gyroscope/)).toHaveTextContent('x0.41y−0.07z0.00');
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

it('renders only the readout of the sensor that sent a sample', async () => {
  const sendSample = await renderManualSensors();
  const renderText = jest.spyOn(appTextModule, 'AppText');
  sendSample('accelerometer', { x: 0, y: 0, z: -1 });
  sendSample('gyroscope', { x: 0, y: 0, z: 0 });
  renderText.mockClear();

  sendSample('accelerometer', { x: 0.1, y: 0.2, z: 0.3 });

  const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual(['x', '0.10', 'y', '0.20', 'z', '0.30']);
});

it('changes a chart’s text equivalent at most once per 5 s', async () => {
  const { updatePhone } = await renderLiveScreen('Sensors');
  await advanceTime(100);
  await updatePhone({ sidewaysTiltDeg: 30 });

  await advanceTime(4500);
  expect(getChart(/^Accelerometer/)).toHaveAccessibleName(/X steady at 0.0/);
  await advanceTime(1000);
  expect(getChart(/^Accelerometer/)).toHaveAccessibleName(/X from 0.0 to 0.5/);
});

it('stops calling a sensor live when its samples stop, until the next one', async () => {
  const sendSample = await renderManualSensors();
  sendSample('gyroscope', { x: 0, y: 0, z: 0 });

  await advanceTime(3000);
  expect(screen.getAllByText('No readings')).toHaveLength(2);
  sendSample('gyroscope', { x: 0, y: 0, z: 0 });
  expect(screen.getByText('Live')).toBeOnTheScreen();
});

it('names a missing sensor and keeps the other one live', async () => {
  const { phone } = await renderLiveScreen('Sensors', { hasGyroscope: false });

  await advanceTime(4000);

  expect(screen.getByText('This phone doesn’t have this sensor.')).toBeOnTheScreen();
  expect(getChart(/^Accelerometer in g/)).toBeOnTheScreen();
  expect(phone.get().heldResources).not.toContain('gyroscope');
});

it('starts a sensor that failed on Try again', async () => {
  const { user, services } = await renderApp();
  jest.spyOn(services.motion, 'isAvailable').mockRejectedValueOnce(new Error('read rejected'));
  await pressButton(user, /^Sensors/);
  expect(screen.getByText(/couldn’t be started/)).toBeOnTheScreen();

  await pressButton(user, 'Try again');
  await advanceTime(100);

  expect(getChart(/^Accelerometer in g/)).toBeOnTheScreen();
});

it('releases every sensor in the background and subscribes again on return', async () => {
  const { phone, updatePhone } = await renderLiveScreen('Sensors', { platform: 'android' });

  await updatePhone({ lifecycleState: 'background' });
  expect(phone.get().heldResources).toEqual([]);
  await updatePhone({ lifecycleState: 'active' });
  expect(phone.get().heldResources).toEqual(['accelerometer', 'gyroscope', 'proximity']);
});

import { emitMotionSample, emitTilt, isIos, phone } from '../../../test-support/nativeMocks';
import { expoSensors } from '../../../test-support/nativeMocks/sensors';
import { MOTION_SAMPLE_INTERVAL_MS } from '../../services/motionService';
import { motionService } from '../motionService';

it('reports the same acceleration for the opposite native signs', () => {
  const onSample = jest.fn();
  motionService.subscribe('accelerometer', onSample);

  emitMotionSample(
    'accelerometer',
    isIos ? { x: 0.1, y: -0.2, z: -0.97 } : { x: -0.1, y: 0.2, z: 0.97 },
  );

  expect(onSample).toHaveBeenCalledWith({ x: 0.1, y: -0.2, z: -0.97 });
});

it('reports z as -1 for a phone that lies face up', () => {
  const onSample = jest.fn();
  motionService.subscribe('accelerometer', onSample);

  emitTilt({});

  expect(onSample).toHaveBeenCalledWith(expect.objectContaining({ z: -1 }));
});

it('passes gyroscope rates through', () => {
  const onSample = jest.fn();
  motionService.subscribe('gyroscope', onSample);

  emitMotionSample('gyroscope', { x: 1, y: -2, z: 3 });

  expect(onSample).toHaveBeenCalledWith({ x: 1, y: -2, z: 3 });
});

it('sets the sample interval, for which iOS has no default', () => {
  const setUpdateInterval = jest.spyOn(expoSensors.Gyroscope, 'setUpdateInterval');

  motionService.subscribe('gyroscope', jest.fn());

  expect(setUpdateInterval).toHaveBeenCalledWith(MOTION_SAMPLE_INTERVAL_MS);
});

it('sends no sample after unsubscribing', () => {
  const onSample = jest.fn();
  motionService.subscribe('gyroscope', onSample)();

  emitMotionSample('gyroscope', { x: 1, y: 1, z: 1 });

  expect(onSample).not.toHaveBeenCalled();
});

it('reports the availability of each sensor separately', async () => {
  phone.sensors.gyroscope = false;

  expect(await motionService.isAvailable('accelerometer')).toBe(true);
  expect(await motionService.isAvailable('gyroscope')).toBe(false);
});

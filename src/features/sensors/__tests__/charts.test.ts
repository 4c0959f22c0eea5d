import type { Vector3 } from '../../../services/motionService';
import { describeMotion, normalizeAxis } from '../motionChart';
import { createSampleHistory, MAX_SAMPLE_COUNT, type Sample } from '../sampleHistory';
import { getSparklinePath } from '../sparklineGeometry';

function buildSamples<Value>(values: Value[], intervalMs = 50): Sample<Value>[] {
  return values.map((value, index) => ({ timeMs: index * intervalMs, value }));
}

function recordSamples(sampleCount: number, intervalMs: number) {
  const history = createSampleHistory<number>();
  const indexes = Array.from({ length: sampleCount }, (_, index) => index);
  buildSamples(indexes, intervalMs).forEach(history.append);
  return history;
}

const getValues = (samples: Sample<number>[]) => samples.map(({ value }) => value);
const toVector = (x: number): Vector3 => ({ x, y: 0, z: -1 });

it('keeps only the last 5 s of samples', () => {
  expect(getValues(recordSamples(10, 1000).getSamples())).toEqual([4, 5, 6, 7, 8, 9]);
});

it('keeps a bounded number of the newest samples from a fast sensor', () => {
  const samples = recordSamples(2000, 1).getSamples();

  expect(samples).toHaveLength(MAX_SAMPLE_COUNT);
  expect(samples.at(-1)?.value).toBe(1999);
});

it('replaces the throttled samples once per 5 s', () => {
  expect(getValues(recordSamples(10, 1000).getThrottledSamples())).toEqual([0, 1, 2, 3, 4, 5]);
});

it.each(['accelerometer', 'gyroscope'] as const)('does not magnify %s noise', (sensor) => {
  const noise = buildSamples([0.01, -0.01].map((x) => ({ x, y: 0, z: 0 })));

  const magnitudes = getValues(normalizeAxis(sensor, noise, 'x')).map(Math.abs);

  expect(Math.max(...magnitudes)).toBeLessThanOrEqual(0.01);
});

it('widens the scale of every axis to fit a shake', () => {
  const shake = buildSamples([2, -4].map(toVector));

  expect(getValues(normalizeAxis('accelerometer', shake, 'x'))).toEqual([0.5, -1]);
  expect(getValues(normalizeAxis('accelerometer', shake, 'z'))).toEqual([-0.25, -0.25]);
});

it('positions samples by age, with the newest at the right edge', () => {
  expect(getSparklinePath(buildSamples([-1, 0, 1], 1000), 100)).toBe(
    'M60.0 30.0L80.0 16.0L100.0 2.0',
  );
});

it('holds each value until the next in a stepped chart', () => {
  expect(getSparklinePath(buildSamples([-1, 1], 5000), 100, true)).toBe('M0.0 30.0H100.0V2.0');
});

it('describes each axis as steady or by its range', () => {
  expect(describeMotion('accelerometer', buildSamples([-0.31, 0.52].map(toVector)))).toBe(
    'Accelerometer in g: X from −0.3 to 0.5, Y steady at 0.0, Z steady at −1.0',
  );
});

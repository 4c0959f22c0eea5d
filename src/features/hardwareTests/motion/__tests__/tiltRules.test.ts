import fc from 'fast-check';

import type { Vector3 } from '../../../../services/motionService';
import { addAcceleration, getCompletedAxes, getTilt } from '../tiltRules';

function measureAxes(samples: Vector3[]) {
  return getCompletedAxes(samples.reduce(addAcceleration, {}));
}

function createSidewaysSample(angleDeg: number): Vector3 {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: Math.sin(angleRad), y: 0, z: -Math.cos(angleRad) };
}

it.each([
  [45.1, true],
  [-45.1, true],
  [44.9, false],
])('a sideways tilt of %d° completes the axis: %s', (angleDeg, expected) => {
  expect(measureAxes([createSidewaysSample(angleDeg)]).isSidewaysDone).toBe(expected);
});

it('ignores a shake', () => {
  expect(getTilt({ x: 2, y: 0, z: -1 })).toBeNull();
});

it('does not pass a phone that is held still on the diagonal', () => {
  const samples = [
    { x: 0.72, y: -0.69, z: 0 },
    { x: 0.69, y: -0.72, z: 0 },
  ];

  expect(measureAxes(samples)).toEqual({ isForwardDone: false, isSidewaysDone: false });
});

it('never passes a phone that is held still in any orientation', () => {
  const createVectors = (limit: number) => {
    const component = fc.double({ min: -limit, max: limit, noNaN: true });
    return fc.record({ x: component, y: component, z: component });
  };
  const property = fc.property(
    createVectors(1),
    fc.array(createVectors(0.03)),
    (gravity, noise) => {
      const samples = noise.map(({ x, y, z }) => ({
        x: gravity.x + x,
        y: gravity.y + y,
        z: gravity.z + z,
      }));

      expect(measureAxes(samples)).not.toEqual({ isForwardDone: true, isSidewaysDone: true });
    },
  );
  fc.assert(property, { seed: 45, numRuns: 1000 });
});

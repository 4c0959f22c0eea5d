import { getCameraVerdict } from '../cameraVerdict';

it.each([
  ['passed', 'passed', 'passed', 'user'],
  ['passed', 'failed', 'failed', 'user'],
  ['failed', 'skipped', 'failed', 'user'],
  ['failed', 'unsupported', 'failed', 'user'],
  ['error', 'failed', 'failed', 'user'],
  ['skipped', 'passed', 'skipped', 'user'],
  ['passed', 'unsupported', 'skipped', 'unsupported'],
  ['passed', 'error', 'skipped', null],
] as const)('back %s and front %s give %s with reason %s', (back, front, status, reason) => {
  expect(getCameraVerdict({ back, front })).toMatchObject({ status, reason });
});

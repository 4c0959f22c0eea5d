import type { CameraStatus, Verdict } from '../../../domain/testResult';
import type { CameraFacing } from '../../../services/cameraService';

export type CameraStatuses = Record<CameraFacing, CameraStatus>;

// The first status that either camera has decides the result.
const OUTCOMES_BY_RANK: [CameraStatus, Pick<Verdict, 'status' | 'reason'>][] = [
  ['failed', { status: 'failed', reason: 'user' }],
  ['error', { status: 'skipped', reason: null }],
  ['skipped', { status: 'skipped', reason: 'user' }],
  ['unsupported', { status: 'skipped', reason: 'unsupported' }],
];

export function getCameraVerdict(cameraStatuses: CameraStatuses): Verdict {
  const statuses = Object.values(cameraStatuses);
  const [, outcome] = OUTCOMES_BY_RANK.find(([status]) => statuses.includes(status)) ?? [];
  return {
    status: 'passed',
    reason: 'user',
    ...outcome,
    metrics: {},
    evidence: { cameraStatuses },
  };
}

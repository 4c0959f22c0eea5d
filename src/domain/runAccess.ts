import type { RunRequest } from './run';
import { TEST_DEFINITIONS } from './testDefinitions';

export type RunRestriction = 'full_check' | 'pro_test' | 'quota';

export type Access = { isPro: boolean; runsLeft: number };

/** Returns why `request` may not start, or `null` when it may. */
export function getRunRestriction(request: RunRequest, access: Access): RunRestriction | null {
  if (access.isPro) return null;
  if (request.kind === 'full') return 'full_check';
  if (request.plannedTestIds.some((testId) => TEST_DEFINITIONS[testId].proOnly)) return 'pro_test';
  return access.runsLeft > 0 ? null : 'quota';
}
